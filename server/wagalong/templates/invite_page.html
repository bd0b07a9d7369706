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
<p>Join {{ dog_name }} on Wagalong and see who’s out to play.</p>
<a class="button" href="{{ app_link }}">Open Wagalong</a>
<p>Or type this invite code when you sign up:</p>
<p class="code">{{ code }}</p>
{% else %}
<p>You can still join, then find your friend’s dog by name.</p>
<a class="button" href="{{ app_link }}">Open Wagalong</a>
{% endif %}
{% if app_store_url %}<a href="{{ app_store_url }}">Download on the App Store</a>{% endif %}
{% if play_store_url %}<a href="{{ play_store_url }}">Get it on Google Play</a>{% endif %}
{% endblock %}
