{% extends "page.html" %}
{% block title %}Sign in to Wagalong{% endblock %}
{% block content %}
<a class="button" href="{{ app_link }}">Open Wagalong</a>
<p>On another device? Type this code in the app:</p>
<p class="code">{{ code }}</p>
{% endblock %}
