//! Reads the prices of a schema.org product from its offers and variants.

use std::collections::HashSet;

use url::Url;

use super::item::Item;
use super::{DeclaredPrice, Graph};
use crate::extraction::text::truncate_chars;

const MAX_OFFER_COUNT: usize = 250;
const MAX_SPECIFICATION_COUNT: usize = 5;
/// An item with more distinct prices than a reduced and a regular one holds those of other products.
const MAX_ITEM_PRICE_COUNT: usize = 2;
const UNAVAILABLE_TERMS: [&str; 3] = ["outofstock", "soldout", "discontinued"];
const SECOND_HAND_TERMS: [&str; 3] = ["usedcondition", "refurbishedcondition", "damagedcondition"];
const OTHER_PRICE_TERMS: [&str; 6] = [
    "listprice",
    "strikethroughprice",
    "msrp",
    "srp",
    "installment",
    "downpayment",
];
/// Properties of a specification that make it a per-unit, member or instalment price.
const CONDITIONAL_PRICE_PROPERTIES: [&str; 3] =
    ["referencequantity", "validformembertier", "billingduration"];

struct Offer<'a> {
    item: &'a Item,
    /// The product, variant or aggregate offer that holds `item`.
    parent: &'a Item,
}

/// Returns the prices, most likely first, and whether `url` selects the first among several offers.
pub fn read_prices<'a>(
    graph: &Graph<'a>,
    product: &'a Item,
    url: &Url,
) -> (Vec<DeclaredPrice>, bool) {
    let mut offers = collect_offers(graph, product);
    let selected_count = offers
        .iter()
        .filter(|offer| offer.is_selected_by(url))
        .count();
    let is_variant_selected = selected_count > 0 && selected_count < offers.len();
    offers.sort_by_cached_key(|offer| {
        (
            !offer.is_selected_by(url),
            offer.item.has_term("itemcondition", &SECOND_HAND_TERMS),
            offer.item.has_term("availability", &UNAVAILABLE_TERMS),
        )
    });
    offers.push(Offer {
        item: product,
        parent: product,
    });
    let prices = offers
        .iter()
        .flat_map(|offer| offer.read_prices(graph))
        .collect();
    (prices, is_variant_selected)
}

fn collect_offers<'a>(graph: &Graph<'a>, product: &'a Item) -> Vec<Offer<'a>> {
    let get_offers = |parent: &'a Item| {
        graph
            .get_items(parent, "offers")
            .map(move |item| Offer { item, parent })
    };
    [product]
        .into_iter()
        .chain(graph.get_items(product, "hasvariant"))
        .flat_map(get_offers)
        .flat_map(|offer| {
            let aggregated = get_offers(offer.item);
            [offer].into_iter().chain(aggregated)
        })
        .take(MAX_OFFER_COUNT)
        .collect()
}

impl<'a> Offer<'a> {
    /// Whether the offer's URL has a query that the page's URL contains, such as `?variant=7`.
    fn is_selected_by(&self, page_url: &Url) -> bool {
        let offer_url = self
            .item
            .get_text("url")
            .or_else(|| self.parent.get_text("url"));
        let query = offer_url.and_then(|url| truncate_chars(url, 500).split_once('?'));
        query
            .zip(page_url.query())
            .is_some_and(|((_, query), page_query)| {
                query
                    .split('&')
                    .all(|pair| page_query.split('&').any(|page_pair| page_pair == pair))
            })
    }

    fn read_prices(&self, graph: &Graph<'a>) -> Vec<DeclaredPrice> {
        let specifications = graph
            .get_items(self.item, "pricespecification")
            .take(MAX_SPECIFICATION_COUNT)
            .filter(|specification| is_purchase_price(specification));
        let mut items: Vec<&Item> = [self.item].into_iter().chain(specifications).collect();
        items.sort_by_key(|item| {
            (
                !item.has_term("pricetype", &["saleprice"]),
                item.has_term("valueaddedtaxincluded", &["false"]),
            )
        });
        items
            .into_iter()
            .filter(|item| !has_unrelated_prices(item))
            .flat_map(|item| {
                let currency = [item, self.item, self.parent]
                    .into_iter()
                    .find_map(|owner| {
                        owner
                            .get_text("pricecurrency")
                            .or_else(|| owner.get_text("currency"))
                    });
                ["price", "lowprice", "minprice"]
                    .into_iter()
                    .flat_map(|name| item.get_texts(name).take(MAX_SPECIFICATION_COUNT))
                    .map(move |amount| DeclaredPrice::new(amount, currency))
            })
            .collect()
    }
}

fn has_unrelated_prices(item: &Item) -> bool {
    let amounts: HashSet<&str> = item
        .get_texts("price")
        .take(MAX_SPECIFICATION_COUNT)
        .map(|amount| truncate_chars(amount, 100))
        .collect();
    amounts.len() > MAX_ITEM_PRICE_COUNT
}

fn is_purchase_price(specification: &Item) -> bool {
    !specification.has_term("type", &["deliverychargespecification"])
        && !specification.has_term("pricetype", &OTHER_PRICE_TERMS)
        && !specification.has_term("pricecomponenttype", &OTHER_PRICE_TERMS)
        && !CONDITIONAL_PRICE_PROPERTIES
            .iter()
            .any(|name| specification.has_property(name))
}
