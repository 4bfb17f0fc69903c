//! Recognises the challenge and error pages that shops serve in place of a product.

use super::Page;
use super::text::{Pattern, parse_selector};

/// Matches a whole title, so that a product named "Just a Moment Mug" is not a challenge.
static CHALLENGE_TITLE: Pattern = Pattern::new(
    r"^(just\ a\ moment|one\ moment,?\ please|attention\ required|access\ denied|access\ to\ this\ page\ has\ been\ denied
    |robot\ check|robot\ or\ human|are\ you\ (a\ )?(human|robot)|(please\ )?verify\ (that\ )?you\ are\ (a\ )?human
    |human\ verification|security\ check(point)?|checking\ your\ browser|pardon\ our\ interruption|captcha|ddos-guard
    |request\ rejected|too\ many\ requests|([45][0-9]{2}\W*)?(forbidden|(page\ )?not\ found|service\ unavailable)
    |nur\ einen\ moment|un\ instant|un\ momento)[\s.…!?]*(\|.*)?$",
);

/// The challenge widgets of Cloudflare, HUMAN, DataDome, Imperva, Akamai and Amazon.
const CHALLENGE_SELECTOR: &str = "#challenge-form, #challenge-error-text, #cf-wrapper, #px-captcha, \
    [src*='captcha-delivery.com'], iframe[src*='_Incapsula_Resource'], #sec-if-cpt-container, \
    form[action*='validateCaptcha']";

/// A product page can embed a dormant challenge widget, but has more text than a challenge page.
const MAX_CHALLENGE_TEXT_BYTES: usize = 2_000;

pub fn is_bot_check(page: &Page) -> bool {
    if !page.structured.prices.is_empty() {
        return false;
    }
    page.meta_tags
        .get_document_title()
        .is_some_and(|title| CHALLENGE_TITLE.is_match(title))
        || (page.text.text.len() <= MAX_CHALLENGE_TEXT_BYTES
            && page
                .document
                .select(&parse_selector(CHALLENGE_SELECTOR))
                .next()
                .is_some())
}
