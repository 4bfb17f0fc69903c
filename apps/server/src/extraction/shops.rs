//! Selectors for large shops that publish no structured data and surround the price with others.

use scraper::{ElementRef, Html};
use url::Url;

use super::text::{Pattern, parse_selector, read_element_text};

pub struct Shop {
    domain: Pattern,
    title_selector: &'static str,
    image_selector: &'static str,
    /// In order of precedence. A page that matches none has no price.
    price_selectors: &'static [&'static str],
}

static AMAZON: Shop = Shop {
    domain: Pattern::new(r"(^|\.)amazon\.(com?\.)?[a-z]{2,3}$"),
    title_selector: "#productTitle, #ebooksProductTitle, #title",
    image_selector: "#landingImage, #imgBlkFront, #ebooksImgBlkFront, #main-image",
    price_selectors: &[
        "#priceblock_dealprice, #priceblock_saleprice",
        "#priceblock_ourprice, #priceblock_pospromoprice",
        ".priceToPay .a-offscreen, .apexPriceToPay .a-offscreen",
        ".priceToPay",
        "[id^=corePrice] .a-price:not([data-a-strike]) .a-offscreen",
        "#price_inside_buybox, #newBuyBoxPrice, #kindle-price, #price.a-color-price",
        "#buyNewSection .offer-price, #tmmSwatches .selected .a-color-price, #usedBuySection .offer-price",
    ],
};

pub fn find_shop(url: &Url) -> Option<&'static Shop> {
    AMAZON.domain.is_match(url.domain()?).then_some(&AMAZON)
}

impl Shop {
    pub fn read_title(&self, document: &Html) -> Option<String> {
        let mut selectors = self.title_selector.split(", ");
        selectors
            .find_map(|selector| select_first(document, selector))
            .map(read_element_text)
    }

    pub fn find_image<'a>(&self, document: &'a Html) -> Option<ElementRef<'a>> {
        select_first(document, self.image_selector)
    }

    pub fn read_price_texts(&self, document: &Html) -> impl Iterator<Item = String> {
        self.price_selectors
            .iter()
            .filter_map(|selector| select_first(document, selector))
            .map(read_element_text)
    }
}

fn select_first<'a>(document: &'a Html, selector: &'static str) -> Option<ElementRef<'a>> {
    document.select(&parse_selector(selector)).next()
}
