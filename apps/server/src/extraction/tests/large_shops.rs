use super::{build_page, extract, extract_at, format_price};

#[test]
fn reads_amazon_by_its_own_selectors() {
    let html = r#"<span id=productTitle> Stoneware mug </span><img id=landingImage src="/mug.jpg">
        <span class=priceToPay><span class=a-offscreen> </span><span>£</span><span>12<span>.</span></span><span>99</span></span>"#;
    let product = extract_at("https://www.amazon.co.uk/dp/1", html);
    assert_eq!(format_price(&product), "1299 GBP");
    assert_eq!(product.title.unwrap(), "Stoneware mug");
    assert_eq!(product.image_url.unwrap().path(), "/mug.jpg");
}

#[test]
fn gives_no_price_for_an_amazon_page_without_an_offer() {
    let html = build_page("<span class=a-price>$29.99</span>");
    assert!(extract(&html).price.is_some());
    assert_eq!(extract_at("https://www.amazon.com/dp/1", &html).price, None);
}

#[test]
fn joins_a_superscript_fraction_in_a_shop_selector() {
    let html = "<span id=priceblock_ourprice><span>$</span> <span>19</span> <span class=superscript>99</span></span>";
    assert_eq!(
        format_price(&extract_at("https://www.amazon.com/dp/1", html)),
        "1999 USD"
    );
}

#[test]
fn prefers_the_fixed_price_to_the_bid_on_ebay() {
    for html in [
        "<span id=prcIsum_bidPrice>£5.00</span><span id=prcIsum>£20.00</span>",
        "<div class=x-price-primary>£5.00</div><div class=x-bin-price><div class=x-price-primary>£20.00</div></div>",
    ] {
        let product = extract_at("https://www.ebay.co.uk/itm/1", html);
        assert_eq!(format_price(&product), "2000 GBP", "html: {html}");
    }
}

#[test]
fn removes_the_hidden_label_from_an_ebay_title() {
    for label in ["Details about", "Détails sur"] {
        let html =
            format!("<h1 id=itemTitle><span class=g-hdn>{label} &nbsp;</span>Stoneware mug</h1>");
        assert_eq!(
            extract_at("https://www.ebay.fr/itm/1", &html)
                .title
                .unwrap(),
            "Stoneware mug"
        );
    }
}

#[test]
fn applies_the_general_rules_to_an_unknown_ebay_layout() {
    let html = build_page("<p class=price>$20</p>");
    assert_eq!(
        format_price(&extract_at("https://www.ebay.com/itm/1", &html)),
        "2000 USD"
    );
}

#[test]
fn reads_the_etsy_buy_box() {
    let html = "<p class=price>$5</p><div data-buy-box-region=price><p><span>Price:</span> $18.00+</p><p>$24.00+</p></div>";
    assert_eq!(
        format_price(&extract_at("https://www.etsy.com/listing/1", html)),
        "1800 USD"
    );
}
