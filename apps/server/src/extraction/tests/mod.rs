mod amounts;
mod declared_prices;
mod documents;
mod large_shops;
mod script_prices;
mod titles_and_images;
mod visible_prices;

use url::Url;

use super::{Product, extract_product};

const PAGE_URL: &str = "https://shop.example/items/mug/";

fn extract_at(url: &str, html: &str) -> Product {
    extract_product(
        html.as_bytes(),
        Some("text/html"),
        &Url::parse(url).unwrap(),
    )
    .unwrap()
}

fn extract(html: &str) -> Product {
    extract_at(PAGE_URL, html)
}

/// The price as `"3450 EUR"`, or `"none"`.
fn format_price(product: &Product) -> String {
    product.price.map_or("none".to_owned(), |price| {
        format!("{} {}", price.amount, price.currency.code())
    })
}

fn build_page(body: &str) -> String {
    format!("<title>Stoneware mug</title><h1>Stoneware mug</h1>{body}")
}

fn build_json_ld(json: &str) -> String {
    format!(r#"<script type="application/ld+json">{json}</script>"#)
}

/// Asserts the price of a product page that has `body` after its heading.
#[track_caller]
fn assert_price(body: &str, expected: &str) {
    assert_eq!(
        format_price(&extract(&build_page(body))),
        expected,
        "body: {body}"
    );
}
