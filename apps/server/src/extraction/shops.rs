//! Selectors for the largest marketplaces, which surround the price with many others.

use scraper::{ElementRef, Html};
use url::Url;

use super::Page;
use super::text::{Pattern, parse_selector, read_element_text};

/// eBay starts its heading with "Details about", in the site's language, for screen readers.
const HIDDEN_LABEL_SELECTOR: &str = ".g-hdn";

/// Each list of selectors is in order of precedence.
pub struct Shop {
    domain: Pattern,
    title_selectors: &'static [&'static str],
    image_selectors: &'static [&'static str],
    price_selectors: &'static [&'static str],
    /// Whether the general rules apply to a page that matches no price selector.
    pub uses_general_rules: bool,
}

static SHOPS: [Shop; 3] = [
    Shop {
        domain: Pattern::new(r"(^|\.)amazon\.(com?\.)?[a-z]{2,3}$"),
        title_selectors: &["#productTitle, #ebooksProductTitle", "#title"],
        image_selectors: &["#landingImage, #imgBlkFront, #ebooksImgBlkFront, #main-image"],
        price_selectors: &[
            "#priceblock_dealprice, #priceblock_saleprice",
            "#priceblock_ourprice, #priceblock_pospromoprice",
            ".priceToPay .a-offscreen, .apexPriceToPay .a-offscreen",
            ".priceToPay",
            "[id^=corePrice] .a-price:not([data-a-strike]):not(.a-text-price) .a-offscreen",
            "#tp_price_block_total_price_ww .a-offscreen",
            "#price_inside_buybox, #newBuyBoxPrice, #kindle-price, #price.a-color-price",
            "#buyNewSection .offer-price, #buyNew_noncbb, #actualPriceValue, .kindle-price .a-color-price",
            "#tmmSwatches .selected .a-color-price, #tmmSwatches .selected .slot-price",
            "#mediaNoAccordion .header-price, #newOfferAccordionRow .header-price",
            "#usedBuySection .offer-price",
        ],
        uses_general_rules: false,
    },
    Shop {
        domain: Pattern::new(r"(^|\.)ebay\.(com?\.)?[a-z]{2,3}$"),
        title_selectors: &[".x-item-title__mainTitle, #itemTitle"],
        image_selectors: &["#icImg, .ux-image-carousel-item img"],
        // A fixed price precedes the current bid.
        price_selectors: &[
            ".x-bin-price .x-price-primary, #mm-saleDscPrc, #prcIsum",
            ".x-price-primary, #prcIsum_bidPrice",
        ],
        uses_general_rules: true,
    },
    Shop {
        domain: Pattern::new(r"(^|\.)etsy\.com$"),
        title_selectors: &["h1[data-buy-box-listing-title]"],
        image_selectors: &[],
        price_selectors: &["[data-buy-box-region=price] p"],
        uses_general_rules: true,
    },
];

pub fn find_shop(url: &Url) -> Option<&'static Shop> {
    let domain = url.domain()?;
    SHOPS.iter().find(|shop| shop.domain.is_match(domain))
}

impl Shop {
    pub fn read_title(&self, document: &Html) -> Option<String> {
        let heading = select_each(document, self.title_selectors).next()?;
        let label = heading
            .select(&parse_selector(HIDDEN_LABEL_SELECTOR))
            .next()
            .map(read_element_text)
            .unwrap_or_default();
        let text = read_element_text(heading);
        Some(text.strip_prefix(&label).unwrap_or(&text).trim().to_owned())
    }

    pub fn find_image<'a>(&self, document: &'a Html) -> Option<ElementRef<'a>> {
        select_each(document, self.image_selectors).next()
    }

    /// The texts come from `page.text`, where a superscript fraction is joined to its integer.
    pub fn read_price_texts<'a>(&self, page: &'a Page) -> impl Iterator<Item = &'a str> {
        select_each(page.document, self.price_selectors)
            .filter_map(|element| page.text.spans.iter().find(|span| span.element == element))
            .map(|span| page.text.get_span_text(span))
    }
}

/// The first match of each of `selectors`.
fn select_each<'a>(
    document: &'a Html,
    selectors: &'static [&'static str],
) -> impl Iterator<Item = ElementRef<'a>> {
    selectors
        .iter()
        .filter_map(|selector| document.select(&parse_selector(selector)).next())
}
