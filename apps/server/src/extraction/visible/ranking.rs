//! Scores how much an amount looks like the product's price.

use super::Context;
use super::pairs::{is_net_price, is_regular_price};
use crate::extraction::page_text::Span;
use crate::extraction::text::{Pattern, read_attribute};

/// Each doubling of the distance to the heading, in units of this many bytes of text, costs one point.
const DISTANCE_UNIT_BYTES: f32 = 150.0;
/// Added for the first amount after the heading that no rule excludes.
pub const FIRST_AMOUNT_BONUS: f32 = 1.0;

pub static PRICE_NAME: Pattern = Pattern::new(
    r"pric(e|ing)|preis|prix|precio|prezzo|preco|prijs|fiyat|\b(pris|pret|cena|cost|amount|money|prc)\b",
);
static CURRENT_NAME: Pattern = Pattern::new(
    r"\b(sales?|special|final|current|now|new|actual|our|offer|promo\w*|reduced|discounted|selling|main)\b
    |(sale|our|new|final)price|pricenew",
);
static PRICE_LABEL: Pattern = Pattern::new(
    r"(\b(price|now|only|preis|nur|jetzt|prix|precio|ahora|prezzo|preço|por|prijs|pris|preț|pret|cena|cijena|hinta|hind
    |kaina|ár|fiyat\w*|τιμή|цена|ціна|стоимость|harga|giá)|價|价|価格|판매가|할인가|ราคา|السعر|מחיר)
    (\W{1,2}(from|ab|desde|od|от|від))?\P{L}{0,12}$",
);
static GROSS_AFTER: Pattern = Pattern::new(
    r"^[\s(（*]*(in[ck]l?\w*\.?\ ?(vat|tax|gst|mwst|btw|moms|mva)|(vat|tax|iva)\ incl|ttc|brutto|s\ dph|kdv\ dahil|с\ ндс|税込)",
);
static PURCHASE_BUTTON: Pattern = Pattern::new(
    r"add\ to\ (shopping\ )?(cart|bag|basket|trolley)|buy\ (it\ )?now|in\ den\ (warenkorb|einkaufswagen)|ajouter\ au\ panier
    |a[ñn]adir\ a|agregar\ al|adicionar\ ao|comprar|aggiungi\ al|acquista|winkelwagen|winkelmand|do\ koszyka|do\ košík|košaric
    |kosárba|varukorg|\bi\ (handle)?kurv|ostoskoriin|ostukorvi|krepšelį|adaug[aă]|sepete|καλάθι|в\ корзину|купит[ьи]|количка
    |keranjang|giỏ\ hàng|購物車|购物车|[即上]購買|立即购买|カートに|かごに|장바구니|구매하기|ตะกร้า|السلة|לסל",
);
static HIDDEN_STYLE: Pattern = Pattern::new(r"display:\s*none");

pub fn score_amount(context: &Context) -> f32 {
    let Context { before, after, .. } = context;
    let is_current = context.has_own_name(&CURRENT_NAME)
        || context
            .inner_spans
            .iter()
            .any(|span| span.get_tag() == "ins");
    let signals = [
        (context.has_inner_name(&PRICE_NAME), 3.0),
        (is_current, 1.0),
        (is_regular_price(context), -0.5),
        (
            PRICE_LABEL.is_match(before) || GROSS_AFTER.is_match(after),
            2.0,
        ),
        (before.chars().chain(after.chars()).count() <= 12, 1.5),
        (PURCHASE_BUTTON.is_match(context.following_text), 1.0),
        (!context.has_symbol, -1.0),
        (is_net_price(context), -1.5),
        (context.outer_spans.iter().any(|span| is_hidden(span)), -2.5),
    ];
    let signal_score: f32 = signals
        .iter()
        .filter(|(is_present, _)| *is_present)
        .map(|(_, weight)| weight)
        .sum();
    signal_score - (1.0 + context.heading_distance as f32 / DISTANCE_UNIT_BYTES).log2()
}

fn is_hidden(span: &Span) -> bool {
    span.element.attr("hidden").is_some()
        || HIDDEN_STYLE.is_match(read_attribute(span.element, "style"))
        || read_attribute(span.element, "class")
            .split_whitespace()
            .any(|name| name == "hidden" || name == "hide")
}
