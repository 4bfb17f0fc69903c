//! The rules that compare an amount with the one printed next to it.

use std::ops::Range;

use super::scanner::PrintedAmount;
use super::{Context, Exclusion, VisiblePrice};
use crate::extraction::text::Pattern;

/// The ratios of a gross price to its net price under the usual rates of value-added tax.
const TAX_FACTORS: Range<f64> = 1.04..1.28;
/// The ratios of a former price to its reduced price.
const REDUCTION_FACTORS: Range<f64> = 1.02..4.0;
/// The longest text between two amounts that belong together, and around them for a percentage.
const MAX_GAP_BYTES: usize = 40;
/// How far the lower amount's score may trail, so that a badge does not displace a marked price.
const MAX_SCORE_DEFICIT: f32 = 0.9;
/// Added for an amount next to a higher one that is crossed out.
const REDUCED_PRICE_BONUS: f32 = 1.5;

static NET_NAME: Pattern =
    Pattern::new(r"\b(ex|excl|excluding|without|no)\ ?(vat|tax|gst)\b|\bnetto\b");
static NET_BEFORE: Pattern = Pattern::new(
    r"(\b((ex|exc|excl|excluding|without|ohne|exkl|ekskl|sin|sem|senza|bez|brez|f[aă]r[aă]|без)\.?
    \ (vat|tax|gst|mwst|btw|moms|mva|iva|dph|ddv|pdv|tva|ндс|ддс|пдв)|netto|prix\ ht)|税抜き?|税別|本体価格)[\s.:：]*$",
);
static NET_AFTER: Pattern = Pattern::new(
    r"^[\s(（]*(((ex|exc|excl|excluding|exkl|ekskl|zzgl|sin|bez|brez|без|\+)\.?\ ?
    (vat|tax|gst|mwst|btw|moms|mva|iva|dph|ddv|pdv|tva|kdv|áfa|ндс|ддс)|ht|netto|iva\ esclusa)\b\.?([^:]|$)|税抜|税別|\+\ ?税)",
);
/// Shops use these names and labels both for a price before a reduction and for an unreduced one.
static REGULAR_NAME: Pattern = Pattern::new(
    r"\b(regular|standard|normal|base|original)\b|\blist\ ?price|price\ list\b|(retail|full)\ price",
);
static REGULAR_BEFORE: Pattern = Pattern::new(
    r"(\b(reg|regular(\ price)?|normal(preis)?|regulärer\ preis|prix\ (normal|habituel)|precio\ (regular|habitual)
    |cena\ regularna|běžná\ cena|ord\.?\ pris)|通常価格)[\s.:：]*$",
);
static RANGE_SEPARATOR: Pattern = Pattern::new(r"^([-–—~〜～]|to|bis|à|до)$");
static PERCENTAGE: Pattern = Pattern::new(r"([0-9]{1,2})\ ?%");

/// Whether the amount is labelled as a price without tax.
pub fn is_net_price(context: &Context) -> bool {
    context.has_own_name(&NET_NAME)
        || NET_BEFORE.is_match(context.before)
        || NET_AFTER.is_match(context.after)
}

pub fn is_regular_price(context: &Context) -> bool {
    context.has_own_name(&REGULAR_NAME) || REGULAR_BEFORE.is_match(context.before)
}

pub fn compare_neighbours(text: &str, amounts: &[PrintedAmount], prices: &mut [VisiblePrice]) {
    for index in 1..prices.len() {
        let (first_range, second_range) = (&amounts[index - 1].range, &amounts[index].range);
        let gap = text[first_range.end..second_range.start].trim();
        let Ok([first, second]) = prices.get_disjoint_mut([index - 1, index]) else {
            continue;
        };
        if gap.len() > MAX_GAP_BYTES || first.price.currency != second.price.currency {
            continue;
        }
        let is_ascending = first.price.amount < second.price.amount;
        if is_ascending && RANGE_SEPARATOR.is_match(gap) {
            second.exclusion.get_or_insert(Exclusion::RangeEnd);
            continue;
        }
        let (lower, higher) = if is_ascending {
            (first, second)
        } else {
            (second, first)
        };
        if lower.exclusion.is_some() {
            continue;
        }
        let ratio = higher.price.amount as f64 / lower.price.amount as f64;

        if lower.is_net && !higher.is_net {
            if TAX_FACTORS.contains(&ratio) && !higher.is_struck_through {
                // The gross of the current net price is current, whatever its class is named.
                higher
                    .exclusion
                    .take_if(|exclusion| *exclusion == Exclusion::CrossedOut);
            }
        } else if REDUCTION_FACTORS.contains(&ratio) {
            let start = text.ceil_char_boundary(first_range.start.saturating_sub(MAX_GAP_BYTES));
            let end = text.floor_char_boundary(second_range.end + MAX_GAP_BYTES);
            // A stylesheet crosses out the higher of two adjacent amounts.
            let is_adjacent = gap.is_empty() && lower.score + MAX_SCORE_DEFICIT >= higher.score;
            let is_marked = higher.is_regular && !lower.is_regular;
            if higher.exclusion == Some(Exclusion::CrossedOut) {
                lower.score += REDUCED_PRICE_BONUS;
            } else if is_adjacent || is_marked || has_reduction_percentage(&text[start..end], ratio)
            {
                higher.exclusion.get_or_insert(Exclusion::CrossedOut);
            }
        }
    }
}

/// Whether `text` states the reduction between two amounts with the given `ratio`, such as "-20%".
fn has_reduction_percentage(text: &str, ratio: f64) -> bool {
    let reduction_percent = 100.0 - 100.0 / ratio;
    PERCENTAGE
        .get_regex()
        .captures_iter(text)
        .filter_map(|captures| captures[1].parse::<f64>().ok())
        .any(|percent| (percent - reduction_percent).abs() < 1.0)
}
