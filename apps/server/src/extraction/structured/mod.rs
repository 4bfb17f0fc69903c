//! Finds the page's main product in its schema.org data.

mod item;
mod json_ld;
mod microdata;
mod offers;
mod page_state;

use std::collections::HashMap;

use scraper::Html;
use url::Url;

use super::text::{measure_similarity, normalize_text, truncate_chars};
use item::{Item, Value};
pub use page_state::read_state_prices;

const PRODUCT_TYPES: [&str; 5] = [
    "product",
    "productgroup",
    "productmodel",
    "individualproduct",
    "book",
];
/// Properties whose items are never the main product.
const UNRELATED_PROPERTIES: [&str; 4] = [
    "itemlistelement",
    "isrelatedto",
    "issimilarto",
    "hasoffercatalog",
];
const MAX_PRODUCT_COUNT: usize = 100;
/// The similarity to a page title that one of several products needs to be the main one.
const MIN_NAME_SIMILARITY: f32 = 0.4;

/// A price in machine-readable markup, as written.
#[derive(Clone)]
pub struct DeclaredPrice {
    pub amount: String,
    pub currency: Option<String>,
}

impl DeclaredPrice {
    pub fn new(amount: &str, currency: Option<&str>) -> Self {
        let normalize = |text| normalize_text(truncate_chars(text, 100));
        Self {
            amount: normalize(amount),
            currency: currency.map(normalize),
        }
    }
}

#[derive(Default)]
pub struct StructuredProduct {
    pub name: Option<String>,
    pub image: Option<String>,
    /// Most likely first.
    pub prices: Vec<DeclaredPrice>,
    /// Whether the first price is that of a variant which the page's URL selects.
    pub is_variant_selected: bool,
}

/// Merges the main product of the JSON-LD with that of the microdata, in this order of precedence.
pub fn read_product(document: &Html, url: &Url, page_titles: &[&str]) -> StructuredProduct {
    let mut merged = StructuredProduct::default();
    for root in [
        json_ld::read_items(document),
        microdata::read_items(document),
    ] {
        let graph = Graph::new(&root);
        for product in find_main_products(&root, page_titles) {
            let (prices, is_variant_selected) = offers::read_prices(&graph, product, url);
            if merged.prices.is_empty() {
                merged.is_variant_selected = is_variant_selected;
            }
            merged.prices.extend(prices);
            if product.has_term("type", &PRODUCT_TYPES) || product.has_property("offers") {
                merged.name = merged
                    .name
                    .or_else(|| product.get_text("name").map(str::to_owned));
                merged.image = merged
                    .image
                    .or_else(|| graph.find_image(product).map(str::to_owned));
            }
        }
    }
    merged
}

/// The items that describe the main product. Review widgets often add a second one with the same name.
fn find_main_products<'a>(root: &'a Item, page_titles: &[&str]) -> Vec<&'a Item> {
    const MAX_DESCRIPTION_COUNT: usize = 3;
    let mut products = Vec::new();
    collect_products(root, &mut products);
    products.truncate(MAX_PRODUCT_COUNT);
    if products.len() == 1 {
        return products;
    }

    let (named, unnamed): (Vec<_>, Vec<_>) = products
        .into_iter()
        .partition(|item| item.has_property("name"));
    let scored: Vec<(f32, &Item)> = named
        .into_iter()
        .map(|item| {
            let name = item.get_text("name").unwrap_or_default();
            let similarities = page_titles
                .iter()
                .map(|title| measure_similarity(name, title));
            (similarities.fold(0.0, f32::max), item)
        })
        .collect();
    let best_score = scored
        .iter()
        .map(|(score, _)| *score)
        .fold(MIN_NAME_SIMILARITY, f32::max);
    let best = scored
        .into_iter()
        .filter(|(score, _)| *score >= best_score)
        .map(|(_, item)| item);
    // A single offer outside any product belongs to the main one; several cannot be told apart.
    let single_offer = unnamed.first().copied().filter(|_| unnamed.len() == 1);
    best.take(MAX_DESCRIPTION_COUNT)
        .chain(single_offer)
        .collect()
}

fn collect_products<'a>(item: &'a Item, products: &mut Vec<&'a Item>) {
    let is_product = item.has_term("type", &PRODUCT_TYPES)
        || ["offers", "price", "lowprice"]
            .iter()
            .any(|name| item.has_property(name));
    if is_product {
        products.push(item);
    }
    for (name, child) in item.get_children() {
        let is_searched = if is_product {
            name == "graph" || name == "mainentity"
        } else {
            !UNRELATED_PROPERTIES.contains(&name)
        };
        if is_searched {
            collect_products(child, products);
        }
    }
}

/// Resolves `{"@id": …}` references between the top-level items.
struct Graph<'a> {
    items_by_id: HashMap<&'a str, &'a Item>,
}

impl<'a> Graph<'a> {
    fn new(root: &'a Item) -> Self {
        let scripts = root.get_children().map(|(_, script)| script);
        let items_by_id = scripts
            .flat_map(|script| script.get_children().map(|(_, item)| item).chain([script]))
            .filter(|item| item.get_reference().is_none())
            .filter_map(|item| Some((item.get_text("id")?, item)))
            .collect();
        Self { items_by_id }
    }

    fn get_items(&self, item: &'a Item, name: &'static str) -> impl Iterator<Item = &'a Item> {
        item.get_children()
            .filter(move |(key, _)| *key == name)
            .map(|(_, child)| {
                child
                    .get_reference()
                    .and_then(|id| self.items_by_id.get(id).copied())
                    .unwrap_or(child)
            })
    }

    fn find_image(&self, product: &'a Item) -> Option<&'a str> {
        let mut owners = [product]
            .into_iter()
            .chain(self.get_items(product, "hasvariant"));
        let owner = owners.find(|item| item.has_property("image"))?;
        match owner.get_values("image").next()? {
            Value::Text(url) => Some(url),
            Value::Item(_) => {
                let image = self.get_items(owner, "image").next()?;
                image
                    .get_text("contenturl")
                    .or_else(|| image.get_text("url"))
            }
        }
    }
}
