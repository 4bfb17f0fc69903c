use super::{assert_price, build_json_ld, build_page, extract_at, format_price};

fn build_product(offers: &str) -> String {
    build_json_ld(&format!(
        r#"{{"@type": "Product", "name": "Stoneware mug", "offers": {offers}}}"#
    ))
}

fn build_euro_product(price: &str) -> String {
    build_product(&format!(r#"{{"price": {price}, "priceCurrency": "EUR"}}"#))
}

#[test]
fn reads_a_product_in_a_graph_with_an_array_of_offers() {
    let json = r#"{"@graph": [{"@type": "WebSite", "name": "Acme"},
        {"@type": "Product", "name": "Mug", "offers": [{"price": "34.50", "priceCurrency": "EUR"}]}]}"#;
    assert_price(&build_json_ld(json), "3450 EUR");
}

#[test]
fn follows_an_id_reference_to_the_offer() {
    let json = r##"{"@graph": [{"@type": "Product", "name": "Stoneware mug", "offers": {"@id": "#offer"}},
        {"@id": "#offer", "price": 12, "priceCurrency": "gbp"}]}"##;
    assert_price(&build_json_ld(json), "1200 GBP");
}

#[test]
fn reads_json_ld_with_cdata_a_raw_newline_and_a_trailing_comma() {
    let json = "//<![CDATA[\n{\"name\": \"a\nb\", \"offers\": {\"price\": 5, \"priceCurrency\": \"USD\",}};\n//]]>";
    assert_price(&build_json_ld(json), "500 USD");
}

#[test]
fn reads_the_low_price_of_an_aggregate_offer() {
    assert_price(
        &build_product(r#"{"lowPrice": 10, "highPrice": 30, "priceCurrency": "EUR"}"#),
        "1000 EUR",
    );
}

#[test]
fn skips_list_and_unit_price_specifications() {
    let offer = r#"{"priceCurrency": "EUR", "priceSpecification": [
        {"price": 30, "priceType": "https://schema.org/ListPrice"},
        {"price": 50, "referenceQuantity": {"value": 1}}, {"price": 25}]}"#;
    assert_price(&build_product(offer), "2500 EUR");
}

#[test]
fn prefers_a_new_available_offer() {
    let offers = r#"[{"price": 1, "priceCurrency": "EUR", "availability": "https://schema.org/OutOfStock"},
        {"price": 2, "priceCurrency": "EUR", "itemCondition": "UsedCondition"}, {"price": 3, "priceCurrency": "EUR"}]"#;
    assert_price(&build_product(offers), "300 EUR");
}

#[test]
fn reads_the_variant_that_the_url_selects() {
    let json = r#"{"@type": "ProductGroup", "name": "Coat", "hasVariant": [
        {"offers": {"url": "/coat?size=s", "price": 80, "priceCurrency": "EUR"}},
        {"offers": {"url": "/coat?size=m", "price": 90, "priceCurrency": "EUR"}}]}"#;
    let html = build_page(&format!("<p class=price>80 €</p>{}", build_json_ld(json)));
    assert_eq!(
        format_price(&extract_at("https://shop.example/coat?size=m&ref=a", &html)),
        "9000 EUR"
    );
}

#[test]
fn chooses_among_several_products_by_the_page_title() {
    let other = build_json_ld(
        r#"{"@type": "Product", "name": "Teapot", "offers": {"price": 40, "priceCurrency": "EUR"}}"#,
    );
    assert_price(&format!("{other}{}", build_euro_product("12")), "1200 EUR");
}

#[test]
fn ignores_the_products_of_an_item_list() {
    let json = r#"{"@type": "ItemList", "itemListElement": [{"@type": "Product", "offers": {"price": 4, "priceCurrency": "EUR"}}]}"#;
    assert_price(&build_json_ld(json), "none");
}

#[test]
fn reads_microdata_without_its_related_products() {
    let body = r#"<div itemscope itemtype="https://schema.org/Product">
        <div itemprop=isRelatedTo itemscope><meta itemprop=price content=4></div>
        <div itemprop=offers itemscope><meta itemprop=price content=18.5><meta itemprop=priceCurrency content=CHF></div></div>"#;
    assert_price(body, "1850 CHF");
}

#[test]
fn reads_rdfa() {
    let body = r#"<div typeof="schema:Product"><div property="schema:offers" typeof="schema:Offer">
        <span property="schema:price" content="7.25"></span><span property="schema:priceCurrency" content="GBP"></span></div></div>"#;
    assert_price(body, "725 GBP");
}

#[test]
fn prefers_the_sale_price_meta_tag() {
    let body = r#"<meta property="product:price:amount" content="30"><meta property="product:price:currency" content="PLN">
        <meta property="product:sale_price:amount" content="24,90">"#;
    assert_price(body, "2490 PLN");
}

#[test]
fn reads_a_twitter_card_price() {
    assert_price(
        r#"<meta name="twitter:label1" content="Price"><meta name="twitter:data1" content="£8.00">"#,
        "800 GBP",
    );
}

#[test]
fn gives_no_price_without_any_evidence_of_its_currency() {
    assert_price(&build_product(r#"{"price": 12}"#), "none");
}

#[test]
fn prefers_the_declared_price_that_the_page_shows() {
    let product = build_product(
        r#"[{"price": 10, "priceCurrency": "EUR"}, {"price": 14, "priceCurrency": "EUR"}]"#,
    );
    assert_price(&format!("{product}<p class=price>14 €</p>"), "1400 EUR");
}

#[test]
fn replaces_a_declared_price_that_the_page_crosses_out() {
    assert_price(
        &format!("{}<p><del>20 €</del> 15 €</p>", build_euro_product("20")),
        "1500 EUR",
    );
}

#[test]
fn replaces_a_price_declared_in_minor_units_or_without_tax() {
    for declared in ["1190", "10", r#""11.900""#] {
        assert_price(
            &format!("{}<p class=price>11,90 €</p>", build_euro_product(declared)),
            "1190 EUR",
        );
    }
}

#[test]
fn keeps_a_declared_price_over_an_inconspicuous_visible_amount() {
    assert_price(
        &format!(
            "{}<p>A matching lid costs 3 € in our shops.</p>",
            build_euro_product("20")
        ),
        "2000 EUR",
    );
}

#[test]
fn gives_no_price_when_a_prominent_amount_contradicts_the_declared_price() {
    for shown in ["3 €", "23,70 €", "90 €"] {
        assert_price(
            &format!("{}<p class=price>{shown}</p>", build_euro_product("20")),
            "none",
        );
    }
}

#[test]
fn gives_no_price_when_the_declared_price_appears_only_far_from_a_prominent_amount() {
    let description = "Glazed by hand. ".repeat(50);
    let body = format!(
        "{}<p class=price>90 €</p><p>{description}</p><p>20 €</p>",
        build_euro_product("20")
    );
    assert_price(&body, "none");
}

#[test]
fn keeps_a_contradicted_declared_price_that_a_script_confirms() {
    let body = format!(
        "{}<p class=price>3 €</p><script>track({{price: 20}})</script>",
        build_euro_product("20")
    );
    assert_price(&body, "2000 EUR");
}

#[test]
fn prefers_the_displayed_currency_to_a_declared_one_that_the_page_does_not_show() {
    assert_price(
        &format!("{}<p class=price>95 zł</p>", build_euro_product("20")),
        "9500 PLN",
    );
}

#[test]
fn prefers_the_sale_price_meta_tag_to_a_regular_price_in_json_ld() {
    let meta_tag = r#"<meta property="product:sale_price:amount" content="15">"#;
    assert_price(
        &format!("{}{meta_tag}", build_euro_product("20")),
        "1500 EUR",
    );
}

#[test]
fn prefers_a_sale_price_specification() {
    let offer = r#"{"price": 30, "priceCurrency": "EUR", "priceSpecification": {"price": 25, "priceType": "SalePrice"}}"#;
    assert_price(&build_product(offer), "2500 EUR");
}

#[test]
fn prefers_a_price_specification_with_tax() {
    let offer = r#"{"priceCurrency": "EUR", "priceSpecification": [
        {"price": 10, "valueAddedTaxIncluded": false}, {"price": 12, "valueAddedTaxIncluded": true}]}"#;
    assert_price(&build_product(offer), "1200 EUR");
}

#[test]
fn reads_a_decimal_comma_in_json_ld() {
    assert_price(&build_euro_product(r#""1.299,90""#), "129990 EUR");
}

#[test]
fn skips_the_zero_price_of_a_sold_out_variant() {
    let offers =
        r#"[{"price": "0.00", "priceCurrency": "EUR"}, {"price": 14, "priceCurrency": "EUR"}]"#;
    assert_price(&build_product(offers), "1400 EUR");
}

#[test]
fn ignores_the_unscoped_microdata_prices_of_several_products() {
    let body = "<meta itemprop=priceCurrency content=EUR><meta itemprop=price content=4>
        <meta itemprop=price content=5><meta itemprop=price content=6>";
    assert_price(body, "none");
}
