<li class="wish{% if row.is_taken_by_others %} is-taken{% endif %}" id="wish-{{ row.id }}" tabindex="-1">
{% call ui::wish_summary(row.wish, "h3") %}
  {% for pledge in row.own_pledges %}
  <p class="status">Reserved by you{% if let Some(amount) = pledge.amount %} · {{ amount }} share{% endif %}</p>
  {% endfor %}
  {% if row.own_pledges.is_empty() || row.is_split %}{{ ui::status(row.status) }}{% endif %}
{% endcall %}
{% if !row.is_taken_by_others %}
<div class="actions">
  {% if let Some(url) = row.wish.shop_url %}
  <a class="button tonal" id="shop-{{ row.id }}" href="{{ url }}" target="_blank" rel="noreferrer" aria-label="Shop: {{ row.wish.title }}">Shop{{ ui::icon("arrow-up-right") }}</a>
  {% endif %}
  {% if let Some(label) = row.pledge_label %}
  <a class="button{% if !row.can_reserve %} primary{% endif %}" id="pledge-{{ row.id }}" href="/w/{{ share_token }}/items/{{ row.id }}/pledge" data-dialog aria-label="{{ label }}: {{ row.wish.title }}">{{ label }}</a>
  {% endif %}
  {% if row.can_reserve %}
  <a class="button primary" id="reserve-{{ row.id }}" href="/w/{{ share_token }}/items/{{ row.id }}/reserve" data-dialog aria-label="Reserve: {{ row.wish.title }}">Reserve</a>
  {% endif %}
  {% for pledge in row.own_pledges %}
  {% if !loop.first %}</div><div class="actions">{% endif %}
  <a class="button" id="details-{{ pledge.cancel_token }}" href="/r/{{ pledge.cancel_token }}" aria-label="Details: {{ row.wish.title }}">Details</a>
  <form method="post" action="/r/{{ pledge.cancel_token }}/cancel">
    <button class="button" id="cancel-{{ pledge.cancel_token }}">Cancel{% if row.own_pledges.len() > 1 %}{% if let Some(amount) = pledge.amount %} {{ amount }}{% endif %}{% endif %}</button>
  </form>
  {% endfor %}
</div>
{% endif %}
</li>
