use encoding_rs::{SHIFT_JIS, WINDOWS_1251, WINDOWS_1252};
use url::Url;

use super::{PAGE_URL, assert_price, build_json_ld, extract, format_price};
use crate::extraction::{ParseLimitError, Product, extract_product};

fn extract_bytes(bytes: &[u8], content_type: Option<&str>) -> Result<Product, ParseLimitError> {
    extract_product(bytes, content_type, &Url::parse(PAGE_URL).unwrap())
}

#[test]
fn decodes_the_charset_of_the_content_type() {
    let (bytes, _, _) = SHIFT_JIS.encode("<h1>湯呑み</h1><p class=price>3,980円</p>");
    let product = extract_bytes(&bytes, Some("text/html; charset=\"Shift_JIS\"")).unwrap();
    assert_eq!(format_price(&product), "3980 JPY");
    assert_eq!(product.title.unwrap(), "湯呑み");
}

#[test]
fn decodes_a_western_page_whose_header_has_no_charset() {
    let (bytes, _, _) = WINDOWS_1252.encode("<h1>Théière</h1><p class=price>12 €</p>");
    let product = extract_bytes(&bytes, Some("text/html")).unwrap();
    assert_eq!(format_price(&product), "1200 EUR");
    assert_eq!(product.title.unwrap(), "Théière");
}

#[test]
fn decodes_utf_8_despite_an_outdated_meta_charset() {
    let html = "<meta charset=iso-8859-1><h1>Théière</h1>";
    let product = extract_bytes(html.as_bytes(), Some("text/html")).unwrap();
    assert_eq!(product.title.unwrap(), "Théière");
}

#[test]
fn detects_an_undeclared_legacy_charset() {
    let (bytes, _, _) = WINDOWS_1251.encode("<title>Керамическая кружка ручной работы</title>");
    assert_eq!(
        extract_bytes(&bytes, None).unwrap().title.unwrap(),
        "Керамическая кружка ручной работы"
    );
}

#[test]
fn extracts_nothing_from_an_empty_page() {
    assert_eq!(extract(""), Product::default());
}

#[test]
fn extracts_nothing_from_a_bot_check_or_error_page() {
    for html in [
        "<title>Just a moment...</title><meta property=og:image content=/logo.png>",
        "<title>Attention Required! | Cloudflare</title>",
        "<title>403 Forbidden</title>",
        "<title>Acme</title><form action=/errors/validateCaptcha></form>",
    ] {
        assert_eq!(extract(html), Product::default(), "html: {html}");
    }
}

#[test]
fn keeps_a_product_whose_name_starts_like_a_bot_check() {
    assert_eq!(
        extract("<title>Just a Moment Mug</title>").title.unwrap(),
        "Just a Moment Mug"
    );
}

#[test]
fn reads_a_page_just_below_the_depth_limit() {
    assert_price(
        &format!("{}<p class=price>$20</p>", "<div>".repeat(500)),
        "2000 USD",
    );
}

#[test]
fn rejects_deeply_nested_elements() {
    for tag in ["<div>", "<b>", "<table><td>", "<template>", "<svg>"] {
        assert_eq!(
            extract_bytes(tag.repeat(100_000).as_bytes(), None),
            Err(ParseLimitError::Depth),
            "tag: {tag}"
        );
    }
}

#[test]
fn rejects_too_many_nodes() {
    let result = extract_bytes("<p>a".repeat(150_000).as_bytes(), None);
    // A slow machine reaches the timeout first.
    assert!(matches!(
        result,
        Err(ParseLimitError::NodeCount | ParseLimitError::Timeout)
    ));
}

#[test]
fn rejects_attributes_that_the_parser_multiplies() {
    let html = format!(
        "<p><b class={}>{}",
        "a".repeat(50_000),
        "<p>a".repeat(1_000)
    );
    assert_eq!(
        extract_bytes(html.as_bytes(), None),
        Err(ParseLimitError::AttributeSize)
    );
}

#[test]
fn skips_deeply_nested_json_ld() {
    let script = build_json_ld(&format!("{}{}", "[".repeat(20_000), "]".repeat(20_000)));
    assert_price(&format!("{script}<p class=price>$20</p>"), "2000 USD");
}
