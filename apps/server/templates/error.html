{% extends "layout.html" %}
{% import "partials/components.html" as ui %}

{% block title %}{{ error.heading }}{% endblock %}

{% block content %}
<div data-panel>
  <div class="message is-closed" data-live>
    {{ ui::illustration("link") }}
    <h1 id="panel-title">{{ error.heading }}</h1>
    <p class="secondary">{{ error.text }}</p>
    {% if let Some(token) = error.share_token %}<a class="button primary" href="/w/{{ token }}">See the other wishes</a>{% endif %}
  </div>
</div>
{% endblock %}
