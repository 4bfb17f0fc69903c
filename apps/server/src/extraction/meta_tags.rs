//! `<title>`, Open Graph, Twitter and product meta tags.

use std::collections::HashMap;

use scraper::Html;

use super::document::select_elements;
use super::structured::DeclaredPrice;
use super::text::{Pattern, read_element_text};

/// Prefixes of `:amount` and `:currency` tags.
const PRICE_PREFIXES: [&str; 3] = ["product:price", "og:price", "og:product:price"];
const SALE_PRICE_PREFIX: &str = "product:sale_price";

static PRICE_LABEL: Pattern =
    Pattern::new("^(price|preis|prix|precio|prezzo|preço|prijs|cena|цена)$");

pub struct MetaTags<'a> {
    document_title: Option<String>,
    /// The first non-empty `content` of each lowercase `property` or `name`.
    contents: HashMap<String, &'a str>,
}

impl<'a> MetaTags<'a> {
    pub fn read(document: &'a Html) -> Self {
        let mut contents = HashMap::new();
        for meta in select_elements(document, "meta") {
            let content = meta.attr("content").unwrap_or_default().trim();
            let keys = ["property", "name"]
                .into_iter()
                .filter_map(|name| meta.attr(name));
            for key in keys.filter(|_| !content.is_empty()) {
                contents.entry(key.to_lowercase()).or_insert(content);
            }
        }
        let document_title = select_elements(document, "title")
            .find(|title| title.value().name.ns == html5ever::ns!(html))
            .map(read_element_text);
        Self {
            document_title,
            contents,
        }
    }

    pub fn get_content(&self, key: &str) -> Option<&'a str> {
        self.contents.get(key).copied()
    }

    pub fn get_document_title(&self) -> Option<&str> {
        self.document_title.as_deref()
    }

    /// The page's titles, most specific first.
    pub fn get_titles(&self) -> impl Iterator<Item = &str> {
        [
            self.get_content("og:title"),
            self.get_content("twitter:title"),
            self.get_document_title(),
        ]
        .into_iter()
        .flatten()
    }

    pub fn get_currency_code(&self) -> Option<&'a str> {
        PRICE_PREFIXES
            .iter()
            .find_map(|prefix| self.get_content(&format!("{prefix}:currency")))
    }

    fn get_price(&self, prefix: &str) -> Option<DeclaredPrice> {
        let amount = self
            .get_content(&format!("{prefix}:amount"))
            .or_else(|| self.get_content(prefix))?;
        let currency = self.get_content(&format!("{prefix}:currency"));
        Some(DeclaredPrice::new(amount, currency))
    }

    pub fn get_sale_price(&self) -> Option<DeclaredPrice> {
        self.get_price(SALE_PRICE_PREFIX)
    }

    pub fn get_prices(&self) -> Vec<DeclaredPrice> {
        let product_prices = PRICE_PREFIXES
            .iter()
            .filter_map(|prefix| self.get_price(prefix));
        let twitter_prices = (1..=2).filter_map(|index| {
            let label = self.get_content(&format!("twitter:label{index}"))?;
            let amount = self.get_content(&format!("twitter:data{index}"))?;
            PRICE_LABEL
                .is_match(label)
                .then(|| DeclaredPrice::new(amount, None))
        });
        product_prices.chain(twitter_prices).collect()
    }
}
