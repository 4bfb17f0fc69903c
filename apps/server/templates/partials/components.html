{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="#icon-{{ name }}"/></svg>
{%- endmacro %}

{% macro illustration(name) -%}
<div class="illustration">
  <span class="tile hue-1">{{ icon("cake") }}</span>
  <span class="tile">{{ icon(name) }}</span>
  <span class="tile hue-4">{{ icon("heart") }}</span>
</div>
{%- endmacro %}

{% macro notice(text) -%}
<p class="notice">{{ icon("info") }}<span>{{ text }}</span></p>
{%- endmacro %}

{# Messengers show these tags to the owner too, so they never carry reservation state. #}
{% macro link_preview(title, description, image_url) -%}
<meta name="description" content="{{ description }}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Keepdear">
<meta property="og:title" content="{{ title }}">
<meta property="og:description" content="{{ description }}">
<meta property="og:image" content="{{ image_url }}">
<meta property="og:image:width" content="1200">
<meta property="og:image:height" content="630">
<meta name="twitter:card" content="summary_large_image">
{%- endmacro %}

{# The caller's block follows the note and holds the status. #}
{% macro wish_summary(wish, heading) -%}
<div class="wish-summary">
  {% if let Some(path) = wish.photo_path %}
  <img class="tile hue-{{ wish.hue }}" src="{{ path }}" alt="" width="88" height="88" loading="lazy">
  {% else %}
  <span class="tile hue-{{ wish.hue }}">{{ icon("gift") }}</span>
  {% endif %}
  <div class="wish-text">
    <div class="wish-heading">
      {% if let Some(priority) = wish.priority %}
      <span class="priority" role="img" aria-label="Priority {{ priority }} of 3" title="Priority {{ priority }} of 3">
        {%- for level in 1..=3 -%}
        <svg class="icon{% if level <= *priority %} is-filled{% endif %}"><use href="#icon-heart"/></svg>
        {%- endfor -%}
      </span>
      {% endif %}
      <{{ heading }}><bdi>{{ wish.title }}</bdi></{{ heading }}>
    </div>
    {% if !wish.details.is_empty() %}<p class="secondary">{{ wish.details }}</p>{% endif %}
    {% if !wish.note.is_empty() %}<p class="secondary wish-note"><bdi>{{ wish.note }}</bdi></p>{% endif %}
    {{ caller() }}
  </div>
</div>
{%- endmacro %}

{% macro status(status) -%}
<p class="status {{ status.class }}">{{ status.label }}</p>
{% if let Some(percent) = status.pledged_percent %}
<progress max="100" value="{{ percent }}" aria-label="Chipped in so far"></progress>
{% endif %}
{%- endmacro %}
