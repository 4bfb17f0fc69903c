//! Classifies and scores the amounts that a page shows.

mod exclusions;
mod pairs;
mod ranking;
mod scanner;

use std::ops::Range;

use super::Page;
use super::amount::Price;
use super::currency::CurrencyHints;
use super::page_text::Span;
use super::text::Pattern;
pub use exclusions::Exclusion;
use scanner::PrintedAmount;
pub use scanner::scan_amounts;

const MAX_AMOUNT_COUNT: usize = 500;
const MAX_ANCESTOR_COUNT: usize = 30;
/// The longest text of an element whose name still describes an amount inside it.
const MAX_INNER_SPAN_BYTES: usize = 120;
const MAX_LABEL_BYTES: usize = 60;
const FOLLOWING_TEXT_BYTES: usize = 300;
/// The distance of every amount on a page without a product heading.
const UNKNOWN_DISTANCE_BYTES: usize = 600;
/// A price printed directly above the heading competes as if it followed it.
const ABOVE_HEADING_BYTES: usize = 40;

pub struct VisiblePrice {
    pub price: Price,
    pub exclusion: Option<Exclusion>,
    pub score: f32,
    is_regular: bool,
    is_struck_through: bool,
    /// Whether the amount is labelled as a price without tax.
    pub is_net: bool,
}

/// The markup and text around one amount.
struct Context<'a> {
    /// The ancestors that do not contain the product heading, innermost first.
    outer_spans: Vec<&'a Span<'a>>,
    /// Those of `outer_spans` with little text.
    inner_spans: Vec<&'a Span<'a>>,
    /// Those of `inner_spans` with no other amount.
    own_spans: Vec<&'a Span<'a>>,
    /// The text on the amount's line, up to the neighbouring amounts.
    before: &'a str,
    after: &'a str,
    following_text: &'a str,
    heading_distance: usize,
    has_symbol: bool,
}

impl Context<'_> {
    fn has_inner_name(&self, pattern: &Pattern) -> bool {
        self.inner_spans
            .iter()
            .any(|span| pattern.is_match(span.get_name_words()))
    }

    fn has_own_name(&self, pattern: &Pattern) -> bool {
        self.own_spans
            .iter()
            .any(|span| pattern.is_match(span.get_name_words()))
    }
}

/// Returns the page's amounts in document order.
pub fn read_prices(page: &Page, hints: &CurrencyHints) -> Vec<VisiblePrice> {
    let amounts = scan_amounts(&page.text.text, hints, |range| {
        is_price_element(page, range)
    });
    let mut prices: Vec<VisiblePrice> = (0..amounts.len().min(MAX_AMOUNT_COUNT))
        .map(|index| {
            let context = build_context(page, &amounts, index);
            VisiblePrice {
                price: amounts[index].price,
                exclusion: exclusions::find_exclusion(&context),
                score: ranking::score_amount(&context),
                is_regular: pairs::is_regular_price(&context),
                is_struck_through: exclusions::is_struck_through(&context),
                is_net: pairs::is_net_price(&context),
            }
        })
        .collect();
    pairs::compare_neighbours(&page.text.text, &amounts, &mut prices);

    let heading_start = page.headings.first().map_or(0, |heading| {
        heading.range.start.saturating_sub(ABOVE_HEADING_BYTES)
    });
    let first_after_heading = amounts.iter().zip(&mut prices).find(|(amount, visible)| {
        amount.range.start >= heading_start && visible.exclusion.is_none()
    });
    if let Some((_, visible)) = first_after_heading {
        visible.score += ranking::FIRST_AMOUNT_BONUS;
    }
    prices
}

/// Whether `range` is the whole text of an element named as a price, whose symbol a stylesheet may draw.
fn is_price_element(page: &Page, range: Range<usize>) -> bool {
    page.text
        .get_ancestors(range.start)
        .take(3)
        .filter(|span| page.text.get_span_text(span).len() == range.len())
        .any(|span| ranking::PRICE_NAME.is_match(span.get_name_words()))
}

fn build_context<'a>(page: &'a Page, amounts: &[PrintedAmount], index: usize) -> Context<'a> {
    let text = page.text.text.as_str();
    let amount = &amounts[index];
    let Range { start, end } = amount.range;

    let contains_heading = |span: &Span| {
        page.headings
            .iter()
            .any(|heading| span.range.contains(&heading.range.start))
    };
    let outer_spans: Vec<_> = page
        .text
        .get_ancestors(amount.number_offset)
        .take(MAX_ANCESTOR_COUNT)
        .take_while(|span| !contains_heading(span) && span.get_tag() != "body")
        .collect();
    let inner_spans: Vec<_> = outer_spans
        .iter()
        .copied()
        .filter(|span| span.range.len() <= MAX_INNER_SPAN_BYTES)
        .collect();
    // A copy of the amount for screen readers is not another amount.
    let is_different = |other: &&PrintedAmount| other.price != amount.price;
    let neighbours = [
        amounts[..index].iter().rfind(is_different),
        amounts[index..].iter().find(is_different),
    ];
    let own_spans = inner_spans
        .iter()
        .copied()
        .filter(|span| {
            !neighbours
                .iter()
                .flatten()
                .any(|other| span.range.contains(&other.number_offset))
        })
        .collect();

    let previous_end = amounts[..index]
        .last()
        .map_or(0, |previous| previous.range.end);
    let next_start = amounts
        .get(index + 1)
        .map_or(text.len(), |next| next.range.start);
    let label_start = text
        .ceil_char_boundary(start.saturating_sub(MAX_LABEL_BYTES))
        .max(previous_end);
    let label_end = text
        .floor_char_boundary(end + MAX_LABEL_BYTES)
        .min(next_start);
    Context {
        outer_spans,
        inner_spans,
        own_spans,
        before: text[label_start..start]
            .rsplit('\n')
            .next()
            .unwrap_or_default(),
        after: text[end..label_end]
            .split('\n')
            .next()
            .unwrap_or_default()
            .trim_end(),
        following_text: &text[end..text.floor_char_boundary(end + FOLLOWING_TEXT_BYTES)],
        heading_distance: measure_heading_distance(page, start),
        has_symbol: amount.has_symbol,
    }
}

/// Prices usually follow the heading, so the distance of one that precedes it counts three times.
fn measure_heading_distance(page: &Page, offset: usize) -> usize {
    let distances =
        page.headings
            .iter()
            .map(|heading| match heading.range.start.checked_sub(offset) {
                Some(distance) => 3 * distance,
                None => offset.saturating_sub(heading.range.end),
            });
    distances.min().unwrap_or(UNKNOWN_DISTANCE_BYTES)
}
