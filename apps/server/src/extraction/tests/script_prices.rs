use super::{assert_price, build_page, extract_at, format_price};

const SHOPIFY_SCRIPT: &str = r#"<script>window.ShopifyAnalytics.meta.currency = 'JPY';
    var meta = {"product":{"id":1,"variants":[{"id":7,"price":240000,"sku":""},{"id":8,"price":300000,"sku":""}]}};</script>"#;
const WEAK_AMOUNT: &str = "<p>This one is yours for $20 while our stock lasts.</p>";

fn build_state(products: &str) -> String {
    format!(r#"<script>window.__STATE__ = {{"products": [{products}]}}; start();</script>"#)
}

#[test]
fn accepts_a_weak_amount_that_a_script_confirms() {
    for source in ["track({price: 20.00})", r#"{"priceCents": 2000}"#] {
        assert_price(
            &format!("{WEAK_AMOUNT}<script>{source}</script>"),
            "2000 USD",
        );
    }
}

#[test]
fn rejects_a_weak_amount_that_a_script_names_as_a_former_price() {
    assert_price(
        &format!("{WEAK_AMOUNT}<script>track({{oldPrice: 20}})</script>"),
        "none",
    );
}

#[test]
fn reads_shopify_hundredths() {
    assert_price(SHOPIFY_SCRIPT, "2400 JPY");
}

#[test]
fn reads_the_shopify_variant_that_the_url_selects() {
    let product = extract_at(
        "https://shop.example/mug?variant=8",
        &build_page(SHOPIFY_SCRIPT),
    );
    assert_eq!(format_price(&product), "3000 JPY");
}

#[test]
fn reads_the_reduced_aliexpress_price() {
    let script = r#"<script>window.runParams = {data: {"formatedPrice":"US $9.00","formatedActivityPrice":"US $4.50 - 6.00"}}</script>"#;
    assert_price(script, "450 USD");
}

#[test]
fn reads_the_state_object_that_has_the_page_title() {
    let products = r#"{"name": "Stoneware teapot", "price": 40.5, "currency": "EUR"},
        {"name": "Stoneware mug", "price": 15.5, "salePrice": 12.5, "currency": "EUR"}"#;
    assert_price(&build_state(products), "1250 EUR");
}

#[test]
fn reads_a_nested_price_in_a_json_script() {
    let script = r#"<script id="__NEXT_DATA__" type="application/json">{"product": {"name": "Stoneware mug", "priceInfo":
        {"wasPrice": {"price": 15}, "currentPrice": {"price": 12, "priceString": "$12.00", "currencyUnit": "USD"}}}}</script>"#;
    assert_price(script, "1200 USD");
}

#[test]
fn gives_no_price_for_a_whole_number_of_unknown_unit() {
    assert_price(
        &build_state(r#"{"name": "Stoneware mug", "price": 1250, "currency": "EUR"}"#),
        "none",
    );
}

#[test]
fn gives_no_price_when_state_objects_disagree() {
    let products = r#"{"name": "Stoneware mug", "price": 12.5, "currency": "EUR"},
        {"name": "Stoneware mug", "price": 15.5, "currency": "EUR"}"#;
    assert_price(&build_state(products), "none");
}

#[test]
fn gives_no_price_when_the_page_crosses_out_the_state_price() {
    let state = build_state(r#"{"name": "Stoneware mug", "price": 15.5, "currency": "EUR"}"#);
    assert_price(&format!("<del>15,50 €</del>{state}"), "none");
}
