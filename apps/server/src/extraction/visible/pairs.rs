//! The rules that compare an amount with the one printed next to it.

use std::ops::Range;

use super::scanner::PrintedAmount;
use super::{Context, Exclusion, VisiblePrice};
use crate::extraction::text::Pattern;

/// The ratios of a gross price to its net price under the usual rates of value-added tax.
pub const TAX_FACTORS: Range<f64> = 1.04..1.28;
/// The ratios of a former price to its reduced price.
const REDUCTION_FACTORS: Range<f64> = 1.02..4.0;
const MAX_TAX_LABEL_BYTES: usize = 40;
/// How far the lower amount's score may trail, so that a badge does not displace a marked price.
const MAX_SCORE_DEFICIT: f32 = 0.9;

static NET_NAME: Pattern =
    Pattern::new(r"\b(ex|excl|excluding|without|no)\ ?(vat|tax|gst)\b|\bnetto\b");
static NET_BEFORE: Pattern = Pattern::new(
    r"\b((ex|exc|excl|excluding|without|ohne|exkl|sin|sem|senza|bez|brez|f[aă]r[aă]|без)\.?
    \ (vat|tax|gst|mwst|btw|moms|iva|dph|ddv|pdv|tva|ндс|ддс)|netto)[\s.:]*$",
);
static NET_AFTER: Pattern = Pattern::new(
    r"^[\s(]*((ex|exc|excl|excluding|exkl|zzgl|sin|bez|brez|\+)\.?\ ?(vat|tax|gst|mwst|btw|moms|iva|dph|ddv|pdv|tva)|ht|netto)
    \b\.?([^:]|$)",
);

/// Whether the amount is labelled as a price without tax.
pub fn is_net_price(context: &Context) -> bool {
    context.has_own_name(&NET_NAME)
        || NET_BEFORE.is_match(context.before)
        || NET_AFTER.is_match(context.after)
}

pub fn compare_neighbours(text: &str, amounts: &[PrintedAmount], prices: &mut [VisiblePrice]) {
    for index in 1..prices.len() {
        let gap = text[amounts[index - 1].range.end..amounts[index].range.start].trim();
        let Ok([first, second]) = prices.get_disjoint_mut([index - 1, index]) else {
            continue;
        };
        let is_ascending = first.price.amount < second.price.amount;
        let (lower, higher) = if is_ascending {
            (first, second)
        } else {
            (second, first)
        };
        if lower.exclusion.is_some() || lower.price.currency != higher.price.currency {
            continue;
        }
        let ratio = higher.price.amount as f64 / lower.price.amount as f64;

        if lower.is_net {
            if gap.len() <= MAX_TAX_LABEL_BYTES && TAX_FACTORS.contains(&ratio) {
                higher.follows_net_price = is_ascending;
                // The gross of the current net price is current, whatever its class is named.
                higher
                    .exclusion
                    .take_if(|exclusion| *exclusion == Exclusion::CrossedOut);
            }
        } else if gap.is_empty()
            && REDUCTION_FACTORS.contains(&ratio)
            && lower.score + MAX_SCORE_DEFICIT >= higher.score
        {
            // A stylesheet crosses out the higher of two adjacent amounts.
            higher.exclusion.get_or_insert(Exclusion::CrossedOut);
        }
    }
}
