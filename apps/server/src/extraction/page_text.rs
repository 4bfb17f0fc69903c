//! The page's text as one string, with the range that each element covers.
//!
//! Blocks become lines, and a price that is split over several elements becomes one number.

use std::cell::OnceCell;
use std::ops::Range;

use scraper::{ElementRef, Html, Node};

use super::text::{Pattern, normalize_text, read_attribute, truncate_chars};

/// Text past this length is far from the product.
const MAX_TEXT_BYTES: usize = 300_000;

#[rustfmt::skip]
const SKIPPED_TAGS: [&str; 10] =
    ["head", "script", "style", "noscript", "template", "svg", "iframe", "select", "textarea", "title"];
#[rustfmt::skip]
const INLINE_TAGS: [&str; 22] = [
    "a", "abbr", "b", "bdi", "big", "data", "dd", "del", "em", "font", "i", "ins", "label", "meta", "s",
    "small", "span", "strike", "strong", "sub", "sup", "td",
];

static FRACTION_NAME: Pattern = Pattern::new(
    r"cents|centimes|centavos|decimal|fraction|mantissa|penn|pence|super|grosz|\b(cent|dec|frac)\b",
);
/// Two digits after a separator or a euro sign, or alone.
static FRACTION: Pattern = Pattern::new(r"^([.,€]\x20?)?[0-9]{2}(\x20?[^0-9.,%\x20]{1,4}\.?)?$");

pub struct PageText<'a> {
    pub text: String,
    /// The elements in document order.
    pub spans: Vec<Span<'a>>,
    /// The offset of each text node in `text`, and the index of its span.
    text_nodes: Vec<(usize, usize)>,
    has_pending_line_break: bool,
}

pub struct Span<'a> {
    pub element: ElementRef<'a>,
    pub range: Range<usize>,
    parent_index: Option<usize>,
    name_words: OnceCell<String>,
}

impl Span<'_> {
    pub fn get_tag(&self) -> &str {
        self.element.value().name()
    }

    /// The attributes that name the element, as lowercase words: `oldPrice_x` is `old price x`.
    pub fn get_name_words(&self) -> &str {
        self.name_words.get_or_init(|| {
            let names = [
                "id",
                "class",
                "itemprop",
                "data-testid",
                "data-test",
                "data-price-type",
            ];
            let mut words = String::new();
            for value in names
                .into_iter()
                .map(|name| read_attribute(self.element, name))
            {
                let mut previous = ' ';
                for character in value.chars().chain([' ']) {
                    if previous.is_ascii_lowercase() && character.is_ascii_uppercase() {
                        words.push(' ');
                    }
                    if character.is_ascii_alphanumeric() {
                        words.push(character.to_ascii_lowercase());
                    } else if !words.ends_with(' ') {
                        words.push(' ');
                    }
                    previous = character;
                }
            }
            words
        })
    }
}

impl<'a> PageText<'a> {
    pub fn read(document: &'a Html) -> Self {
        let mut page_text = Self {
            text: String::new(),
            spans: Vec::new(),
            text_nodes: Vec::new(),
            has_pending_line_break: false,
        };
        page_text.add_element(document.root_element(), None);
        page_text
    }

    pub fn get_span_text(&self, span: &Span) -> &str {
        self.text[span.range.clone()].trim()
    }

    /// The spans around `offset`, innermost first.
    pub fn get_ancestors(&self, offset: usize) -> impl Iterator<Item = &Span<'a>> {
        let node_count = self
            .text_nodes
            .partition_point(|(start, _)| *start <= offset);
        let innermost = self.text_nodes[..node_count]
            .last()
            .map(|(_, index)| &self.spans[*index]);
        std::iter::successors(innermost, |span| {
            span.parent_index.map(|index| &self.spans[index])
        })
    }

    /// The recursion is bounded by the parser's depth limit.
    fn add_element(&mut self, element: ElementRef<'a>, parent_index: Option<usize>) {
        let tag = element.value().name();
        if SKIPPED_TAGS.contains(&tag) || self.text.len() > MAX_TEXT_BYTES {
            return;
        }
        let is_block = !INLINE_TAGS.contains(&tag);
        let index = self.spans.len();
        self.spans.push(Span {
            element,
            range: self.text.len()..self.text.len(),
            parent_index,
            name_words: OnceCell::new(),
        });
        self.has_pending_line_break |= is_block;
        for child in element.children() {
            if let Node::Text(text) = child.value() {
                self.add_text(truncate_chars(text, MAX_TEXT_BYTES), index);
            } else if let Some(child) = ElementRef::wrap(child) {
                self.add_element(child, Some(index));
            }
        }
        self.has_pending_line_break |= is_block;
        self.spans[index].range.end = self.text.len();
    }

    fn add_text(&mut self, source: &str, span_index: usize) {
        let text = normalize_text(source);
        if text.is_empty() || self.text.len() > MAX_TEXT_BYTES {
            return;
        }
        let separator = self.select_separator(&text, span_index);
        self.text.push_str(separator);
        self.text_nodes.push((self.text.len(), span_index));
        self.text.push_str(&text);
        self.has_pending_line_break = false;
    }

    /// What goes between the text so far and the next text node.
    fn select_separator(&self, next: &str, span_index: usize) -> &'static str {
        let Some(&(previous_start, previous_index)) = self.text_nodes.last() else {
            return "";
        };
        let previous = &self.text[previous_start..];
        let is_digit = |character: char| character.is_ascii_digit();
        let follows_digit = previous.ends_with(is_digit);
        let follows_separator = self
            .text
            .strip_suffix(['.', ','])
            .is_some_and(|text| text.ends_with(is_digit));
        let follows_euro_sign = self
            .text
            .strip_suffix('€')
            .is_some_and(|text| text.trim_end().ends_with(is_digit));

        if follows_digit && next.starts_with(['.', ',']) {
            return "";
        }
        if FRACTION.is_match(next) {
            let is_marked = self.is_fraction_markup(span_index);
            if follows_separator
                || (is_marked && (follows_euro_sign || (follows_digit && next.starts_with('€'))))
            {
                return "";
            }
            if follows_digit && is_marked {
                match previous.rsplit_once(['.', ',']) {
                    Some((_, fraction)) if fraction.len() < 3 => {}
                    Some((integer, _)) if previous[integer.len()..].starts_with('.') => return ",",
                    _ => return ".",
                }
            }
        }
        // The digits of two elements are two numbers. A framework may split one element's text.
        let is_second_number = follows_digit
            && previous_index != span_index
            && next
                .trim_start_matches(['$', '€', '£', ' '])
                .starts_with(is_digit);
        // A sign whose amount a script fills in must not attach to a number elsewhere on the page.
        let is_attached_sign = (is_currency_sign(previous) || is_currency_sign(next))
            && self.has_close_ancestor(previous_index, span_index);
        let is_label_or_symbol = previous.ends_with([':', '：']) || is_attached_sign;
        if is_second_number || (self.has_pending_line_break && !is_label_or_symbol) {
            "\n"
        } else {
            " "
        }
    }

    /// Whether the span at `index`, its parent or its grandparent is one of those of `other_index`.
    fn has_close_ancestor(&self, index: usize, other_index: usize) -> bool {
        let get_lineage = |index| {
            std::iter::successors(Some(index), |index: &usize| self.spans[*index].parent_index)
                .take(3)
        };
        get_lineage(index).any(|index| get_lineage(other_index).any(|other| other == index))
    }

    fn is_fraction_markup(&self, span_index: usize) -> bool {
        let span = &self.spans[span_index];
        let parent = span.parent_index.map(|index| &self.spans[index]);
        // As in `<b>$19<span>99</span></b>`.
        let is_nested_in_previous =
            span.parent_index == self.text_nodes.last().map(|(_, index)| *index);
        let is_raised_or_lowered = |span: &Span| ["sup", "sub"].contains(&span.get_tag());
        is_raised_or_lowered(span)
            || parent.is_some_and(is_raised_or_lowered)
            || (!self.has_pending_line_break
                && (is_nested_in_previous || self.follows_integer_sibling(span)))
            || FRACTION_NAME.is_match(span.get_name_words())
    }

    /// As in `<p class="price"><b>19</b><b>99</b> €</p>`.
    fn follows_integer_sibling(&self, span: &Span) -> bool {
        let (Some(&(start, index)), Some(parent_index)) =
            (self.text_nodes.last(), span.parent_index)
        else {
            return false;
        };
        self.spans[index].parent_index == span.parent_index
            && !["del", "s"].contains(&self.spans[index].get_tag())
            && self.text[start..].bytes().all(|byte| byte.is_ascii_digit())
            && self.spans[parent_index].get_name_words().contains("price")
    }
}

fn is_currency_sign(text: &str) -> bool {
    ["$", "€", "£", "¥", "₽", "₹", "R$", "zł"].contains(&text)
}
