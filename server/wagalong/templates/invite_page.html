{% extends "page.html" %}
{% block title -%}
  {% if dog_name %}{{ dog_name }} wants to play!
  {%- elif error_code == "invite_used" %}This invite has been used
  {%- elif error_code == "invite_expired" %}This invite has expired
  {%- else %}We can’t find this invite
  {%- endif %}
{%- endblock %}
{% block content %}
{% if dog_name %}
<p>See when your dog’s friends are out, and meet them at the park.</p>
<a class="button" href="{{ app_link }}">Open Wagalong</a>
<p>Or type this code at sign-up:</p>
<p class="code">{{ code }}</p>
{% else %}
<p>You can still join, then find your friend’s dog by name.</p>
<a class="button" href="{{ app_link }}">Open Wagalong</a>
{% endif %}
{% if app_store_url or play_store_url %}<p class="note">Don’t have the app yet? Install it, then open this link again.</p>{% endif %}
{% if app_store_url %}<a class="secondary-button" href="{{ app_store_url }}">Download on the App Store</a>{% endif %}
{% if play_store_url %}<a class="secondary-button" href="{{ play_store_url }}">Get it on Google Play</a>{% endif %}
{% endblock %}
