//! Finds the product's heading and chooses its title.

use std::ops::Range;

use scraper::Html;

use super::Page;
use super::meta_tags::MetaTags;
use super::page_text::{PageText, Span};
use super::text::{
    Pattern, fold_name, measure_similarity, normalize_text, read_element_text, truncate_chars,
};

const MAX_TITLE_CHARS: usize = 200;
const MAX_HEADING_BYTES: usize = 600;
const MAX_CANDIDATE_COUNT: usize = 200;
const MAX_HEADING_COUNT: usize = 5;
/// The similarity to a page title that another element needs to replace an unrelated `<h1>`.
const H1_BONUS: f32 = 0.45;
/// The similarity to a page title that one of several `<h1>` needs.
const MIN_H1_SIMILARITY: f32 = 0.1;
/// The score of any element that repeats the start of a page title.
const TITLE_COPY_SCORE: f32 = 0.6;
const MIN_TITLE_COPY_BYTES: usize = 10;

static HEADING_NAME: Pattern = Pattern::new(r"\b(product|prod|item|goods)?(name|title)\b");
static LOGO_NAME: Pattern = Pattern::new(r"logo|site\ (title|name)");
static TITLE_SEPARATOR: Pattern = Pattern::new(r"\s*[|｜]\s*|\s(?:[-–—·•»/]|::)\s|\s?:\s");

pub struct Heading {
    pub text: String,
    /// The heading's range in the page's text.
    pub range: Range<usize>,
}

/// The headings most similar to a page title. Responsive layouts repeat the product's heading.
pub fn find_headings(page_text: &PageText, meta_tags: &MetaTags) -> Vec<Heading> {
    let score_heading = |span: &Span| {
        let text = page_text.get_span_text(span);
        let similarity = meta_tags
            .get_titles()
            .map(|title| measure_similarity(text, title))
            .fold(0.0, f32::max);
        similarity
            + if span.get_tag() == "h1" {
                H1_BONUS
            } else {
                0.0
            }
    };
    let mut candidates: Vec<&Span> = page_text
        .spans
        .iter()
        .filter(|span| is_heading(span))
        .collect();
    candidates.sort_by_key(|span| span.get_tag() != "h1");
    let has_single_h1 = candidates.get(1).is_none_or(|span| span.get_tag() != "h1");
    let scored: Vec<(f32, &Span)> = candidates
        .into_iter()
        .take(MAX_CANDIDATE_COUNT)
        .map(|span| (score_heading(span), span))
        .collect();
    let min_score = if has_single_h1 {
        H1_BONUS
    } else {
        H1_BONUS + MIN_H1_SIMILARITY
    };
    let best_score = scored
        .iter()
        .map(|(score, _)| *score)
        .fold(min_score, f32::max);
    let best = scored
        .into_iter()
        .filter(|(score, _)| *score >= best_score)
        .map(|(_, span)| span);
    let copies = if best_score < TITLE_COPY_SCORE {
        find_title_copies(page_text, meta_tags)
    } else {
        Vec::new()
    };
    let spans = if copies.is_empty() {
        best.collect()
    } else {
        copies
    };
    spans
        .into_iter()
        .take(MAX_HEADING_COUNT)
        .map(|span| Heading {
            text: normalize_text(page_text.get_span_text(span)),
            range: span.range.clone(),
        })
        .collect()
}

/// The innermost elements, other than links, whose text is at least the first third of a page title.
fn find_title_copies<'a>(page_text: &'a PageText, meta_tags: &MetaTags) -> Vec<&'a Span<'a>> {
    let titles: Vec<String> = meta_tags.get_titles().map(fold_name).collect();
    let is_copy = |span: &&Span| {
        let name = fold_name(page_text.get_span_text(span));
        name.len() >= MIN_TITLE_COPY_BYTES
            && titles
                .iter()
                .any(|title| title.starts_with(&name) && 3 * name.len() >= title.len())
    };
    page_text
        .spans
        .iter()
        .filter(|span| span.range.len() <= MAX_HEADING_BYTES && span.get_tag() != "a")
        .filter(|span| span.element.child_elements().next().is_none())
        .filter(is_copy)
        .collect()
}

fn is_heading(span: &Span) -> bool {
    (1..=MAX_HEADING_BYTES).contains(&span.range.len())
        && (["h1", "h2", "h3"].contains(&span.get_tag())
            || HEADING_NAME.is_match(span.get_name_words()))
        && !LOGO_NAME.is_match(span.get_name_words())
}

pub fn select_title(page: &Page) -> Option<String> {
    let shop_names = collect_shop_names(page);
    let heading = page.headings.first().map(|heading| heading.text.clone());
    let product_name = page.structured.name.as_deref().map(decode_entities);
    let page_titles = page.meta_tags.get_titles().map(|title| {
        let title = strip_shop_name(&decode_entities(title), &shop_names);
        // A heading inside the title is the name without "Buy … online".
        heading
            .clone()
            .filter(|heading| title.contains(heading) && 3 * heading.len() >= title.len())
            .unwrap_or(title)
    });
    let title = page
        .shop
        .and_then(|shop| shop.read_title(page.document))
        .into_iter()
        .chain(product_name)
        .chain(page_titles)
        .chain(heading.clone())
        .find(|title| !title.is_empty() && !shop_names.contains(&fold_name(title)))?;
    Some(
        truncate_chars(&title, MAX_TITLE_CHARS)
            .trim_end()
            .to_owned(),
    )
}

/// The folded site name, domain and domain labels.
fn collect_shop_names(page: &Page) -> Vec<String> {
    let domain = page
        .url
        .domain()
        .unwrap_or_default()
        .trim_start_matches("www.");
    let labels = domain.rsplit('.').skip(1).filter(|label| label.len() > 3);
    labels
        .chain([domain])
        .chain(page.meta_tags.get_content("og:site_name"))
        .map(fold_name)
        .filter(|name| !name.is_empty())
        .collect()
}

/// Removes a leading shop name, then everything from the first `|` or the next shop name on.
fn strip_shop_name(title: &str, shop_names: &[String]) -> String {
    let separator = TITLE_SEPARATOR.get_regex();
    let title = match separator.find(title) {
        Some(first) if shop_names.contains(&fold_name(&title[..first.start()])) => {
            &title[first.end()..]
        }
        _ => title,
    };
    let suffix = separator.find_iter(title).find(|found| {
        let segment = fold_name(
            separator
                .split(&title[found.end()..])
                .next()
                .unwrap_or_default(),
        );
        found.as_str().contains(['|', '｜'])
            || shop_names.iter().any(|name| segment.starts_with(name))
    });
    title[..suffix.map_or(title.len(), |found| found.start())].to_owned()
}

/// Shops escape names in JSON-LD, and twice in attributes.
fn decode_entities(text: &str) -> String {
    let source = truncate_chars(text, 2 * MAX_TITLE_CHARS).replace('<', "&lt;");
    read_element_text(Html::parse_fragment(&source).root_element())
}
