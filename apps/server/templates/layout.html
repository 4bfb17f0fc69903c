{% import "partials/components.html" as ui %}
<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content">
  <meta name="robots" content="noindex, nofollow">
  <meta name="theme-color" content="#f9d5e0" media="(prefers-color-scheme: light)">
  <meta name="theme-color" content="#5a2238" media="(prefers-color-scheme: dark)">
  <title>{% block title %}{% endblock %} · Keepdear</title>
  {% let assets = crate::pages::assets::get_base_path() %}
  <link rel="stylesheet" href="{{ assets }}/styles.css">
  <link rel="preload" href="{{ assets }}/fraunces-600.woff2" as="font" type="font/woff2" crossorigin>
  {#- Painting a half-parsed row would shift its icons and buttons when the rest arrives. #}
  <link rel="expect" href="#page-footer" blocking="render">
  <link rel="icon" href="{{ assets }}/icon.png" type="image/png">
  <script type="module" src="{{ assets }}/main.js"></script>
  {% block link_preview %}{% endblock %}
</head>
<body {% block body_attributes %}{% endblock %}>
  {% include "partials/icons.html" %}
  <main>{% block content %}{% endblock %}</main>
  <div class="offline-banner" role="status">
    <p class="notice offline-notice">{{ ui::icon("wifi-off") }}You’re offline. This page may be out of date.</p>
  </div>
  <footer id="page-footer">Made with <strong>Keepdear</strong></footer>
  {% block dialog %}{% endblock %}
</body>
</html>
