use super::{assert_price, extract, format_price};

/// Asserts that each of `bodies`, as the only amount on a page, is not taken for the price.
#[track_caller]
fn assert_excluded(bodies: &[&str]) {
    for body in bodies {
        assert_price(&format!("<div class=price>{body}</div>"), "none");
    }
}

#[test]
fn reads_the_price_markup_of_common_shop_systems() {
    for body in [
        "<p class=price><del><bdi><span>$</span>30.00</bdi></del> <ins><bdi><span>$</span>24.00</bdi></ins></p>",
        "<span class='price-item price-item--regular'>$30.00</span><span class='price-item price-item--sale'>$24.00</span>",
        "<span data-price-type=oldPrice><span class=price>$30.00</span></span><span data-price-type=finalPrice>$24.00</span>",
        "<span class=regular-price>$30.00</span><div class=current-price><span>$24.00</span></div>",
    ] {
        assert_price(body, "2400 USD");
    }
}

#[test]
fn joins_a_price_that_is_split_over_elements() {
    for body in [
        "1.219<sup>99</sup> €",
        "1219<sup>,99</sup>€",
        "1 219<sup>€99</sup>",
        "<b>1219</b><sub>99</sub> €",
        "<b>1219</b><b>99</b> €",
        "1219€<sup>99</sup>",
        "€1219<span>99</span>",
        "<span>€</span><span>1,219<span>.</span></span><span>99</span>",
        "<div>€</div><div>1219</div><div class=cents>99</div>",
    ] {
        assert_price(&format!("<div class=price>{body}</div>"), "121999 EUR");
    }
}

#[test]
fn keeps_the_numbers_of_adjacent_elements_apart() {
    assert_price(
        "<p><span>Size 38</span> <span class=price>129 €</span></p>",
        "12900 EUR",
    );
}

#[test]
fn excludes_site_navigation() {
    assert_excluded(&[
        "<nav>$5</nav>",
        "<footer>$5</footer>",
        "<div class=miniCart>$5</div>",
    ]);
}

#[test]
fn excludes_related_products() {
    let card = "<div class=tile><a href=/teapot><img src=a.jpg></a><p>$5</p></div>";
    assert_excluded(&[
        "<ul class=related><li>$5</ul>",
        "<a href=/teapot>$5</a>",
        &card.repeat(2),
    ]);
}

#[test]
fn excludes_crossed_out_prices() {
    assert_excluded(&[
        "<s>$5</s>",
        "<b style='text-decoration: line-through'>$5</b>",
        "<b class=oldPrice>$5</b>",
        "RRP: $5",
    ]);
}

#[test]
fn excludes_unit_prices() {
    assert_excluded(&[
        "5 € / 100 g",
        "$5 per lb",
        "1 kg = 5 €",
        "<b class=price-per-unit>$5</b>",
    ]);
}

#[test]
fn excludes_instalments() {
    assert_excluded(&[
        "$5/mo",
        "4 payments of $5",
        "10x de R$ 5,00",
        "<b class=klarna>$5</b>",
    ]);
}

#[test]
fn excludes_shipping_costs_and_thresholds() {
    assert_excluded(&[
        "Delivery from $5",
        "$5 shipping",
        "Free on orders over $50",
        "<b class=shipping>$5</b>",
    ]);
}

#[test]
fn excludes_savings() {
    assert_excluded(&["You save: $5", "$5 off", "-5 €", "<b class=coupon>$5</b>"]);
}

#[test]
fn excludes_add_ons() {
    assert_excluded(&["Engraving +$5", "<b class=warranty>$5</b>"]);
}

#[test]
fn keeps_a_price_that_is_followed_by_a_shipping_note() {
    assert_price(
        "<p><b class=price>$20</b> Shipping calculated at checkout</p>",
        "2000 USD",
    );
}

#[test]
fn takes_the_lower_of_two_adjacent_unmarked_amounts() {
    assert_price(
        "<div class=a1>1 529 ₽</div><div class=b2>899 ₽</div>",
        "89900 RUB",
    );
}

#[test]
fn takes_the_gross_price_that_precedes_its_net_price() {
    assert_price(
        "<p class=price-old>£12.00</p><p class=price>Ex Tax: £10.00</p>",
        "1200 GBP",
    );
}

#[test]
fn takes_the_marked_gross_price_that_follows_its_net_price() {
    assert_price(
        "<p class=price>£10.00 ex VAT</p><p class=price>£12.00 inc VAT</p>",
        "1200 GBP",
    );
}

#[test]
fn keeps_a_struck_through_amount_excluded_next_to_a_net_price() {
    assert_price(
        "<p class=price><del>£12.00</del> £10.00 ex VAT</p>",
        "1000 GBP",
    );
}

#[test]
fn gives_no_price_for_a_weak_net_price() {
    assert_price("<p>£10.00 ex VAT</p><button>Add to cart</button>", "none");
}

#[test]
fn excludes_member_prices() {
    assert_excluded(&[
        "Member price: $5",
        "$5 with coupon",
        "<b class=club-price>$5</b>",
    ]);
}

#[test]
fn excludes_currency_conversions() {
    assert_excluded(&["Approximately US $5", "≈ 5 €"]);
}

#[test]
fn takes_the_start_of_a_price_range() {
    assert_price("<p>$10 – <b class=price>$20</b></p>", "1000 USD");
}

#[test]
fn takes_a_regular_price_that_has_no_reduction() {
    assert_price("<p class=original-price>$20</p>", "2000 USD");
}

#[test]
fn takes_the_lower_amount_next_to_a_regular_price() {
    assert_price(
        "<p class=price>Regular price $30</p><p>Today</p><p>$24</p>",
        "2400 USD",
    );
}

#[test]
fn takes_the_lower_amount_when_a_percentage_states_the_reduction() {
    assert_price("<p class=price>$30</p><p>-20%</p><p>$24</p>", "2400 USD");
}

#[test]
fn accepts_an_unmarked_amount_next_to_a_crossed_out_one() {
    assert_price(
        "<p><del>$30</del> reduced this week to $24 in all colours</p>",
        "2400 USD",
    );
}

#[test]
fn keeps_a_price_that_follows_a_free_shipping_badge() {
    assert_price(
        "<p><span>送料無料</span><span class=price>3,980円</span></p>",
        "3980 JPY",
    );
}

#[test]
fn does_not_attach_a_lone_currency_sign_to_a_distant_number() {
    assert_price(
        "<ul><li><a><b>42</b></a></li></ul><div><p class=price><b>€</b></p></div>",
        "none",
    );
}

#[test]
fn gives_no_price_for_two_weak_amounts_with_similar_scores() {
    assert_price(
        "<p>$20</p><p>Large</p><p>Price: $90 and boxed as a gift</p>",
        "none",
    );
}

#[test]
fn treats_an_element_that_repeats_the_title_as_the_heading() {
    let html = "<title>Stoneware mug | Acme</title><p>$5</p><p>A different offer every day, for as long as our stock lasts.</p>
        <div>Stoneware mug</div><p>$20</p>";
    assert_eq!(format_price(&extract(html)), "2000 USD");
}

#[test]
fn prefers_a_labelled_amount() {
    assert_price(
        "<p>Our 2026 collection raised $900 for the local school</p><p>Price: $20</p>",
        "2000 USD",
    );
}

#[test]
fn prefers_a_displayed_amount_to_a_hidden_one() {
    assert_price(
        "<p class=price hidden>$20</p><p>Large</p><p class=price>$25</p>",
        "2500 USD",
    );
}

#[test]
fn prefers_the_amount_before_the_purchase_button() {
    let description = "Glazed by hand. ".repeat(20);
    let body = format!(
        "<p>Since 1900, for less than $1 a day</p><p>{description}</p><p class=price>$20</p><button>Add to cart</button>"
    );
    assert_price(&body, "2000 USD");
}

#[test]
fn prefers_the_amount_near_the_heading_that_matches_the_title() {
    let html = "<title>Stoneware mug</title><h1>Deal of the day</h1><p class=price>$5</p>
        <p>A different offer every day, for as long as our stock lasts.</p><h1>Stoneware mug</h1><p class=price>$20</p>";
    assert_eq!(format_price(&extract(html)), "2000 USD");
}

#[test]
fn gives_no_price_for_an_amount_in_prose() {
    assert_price(
        "<p>The pottery was founded with a loan of $500 from a neighbour.</p>",
        "none",
    );
}
