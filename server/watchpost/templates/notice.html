{% extends "page.html" %}
{% block content %}
<p>{{ message }}</p>
{% endblock %}
