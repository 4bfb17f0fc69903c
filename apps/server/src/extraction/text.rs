//! String helpers and the two kinds of compiled pattern that the rules are written in.

use std::collections::HashSet;
use std::sync::OnceLock;

use regex::{Regex, RegexBuilder};
use scraper::{ElementRef, Selector};

const MAX_ELEMENT_TEXT_NODES: usize = 100;
const MAX_ATTRIBUTE_CHARS: usize = 300;
const MAX_TEXT_CHARS: usize = 2_000;

/// A case-insensitive regular expression, compiled on first use. Whitespace in `source` is ignored.
pub struct Pattern {
    source: &'static str,
    regex: OnceLock<Regex>,
}

impl Pattern {
    pub const fn new(source: &'static str) -> Self {
        Self {
            source,
            regex: OnceLock::new(),
        }
    }

    pub fn get_regex(&self) -> &Regex {
        self.regex.get_or_init(|| {
            RegexBuilder::new(self.source)
                .case_insensitive(true)
                .ignore_whitespace(true)
                .build()
                .expect("a constant pattern is valid")
        })
    }

    pub fn is_match(&self, text: &str) -> bool {
        self.get_regex().is_match(text)
    }
}

pub fn parse_selector(source: &'static str) -> Selector {
    Selector::parse(source).expect("a constant selector is valid")
}

/// Collapses whitespace, drops invisible characters, and converts Arabic and full-width digits to ASCII.
pub fn normalize_text(text: &str) -> String {
    let converted: String = text.chars().filter_map(normalize_char).collect();
    converted.split_whitespace().collect::<Vec<_>>().join(" ")
}

fn normalize_char(character: char) -> Option<char> {
    let convert_digit = |zero: char| char::from_digit(character as u32 - zero as u32, 10);
    match character {
        '\u{ad}' | '\u{200b}' | '\u{200e}' | '\u{200f}' | '\u{202a}'..='\u{202e}' | '\u{feff}' => {
            None
        }
        '٠'..='٩' => convert_digit('٠'),
        '۰'..='۹' => convert_digit('۰'),
        '０'..='９' => convert_digit('０'),
        '٫' => Some('.'),
        '٬' => Some(','),
        _ if character.is_control() => Some(' '),
        _ => Some(character),
    }
}

/// The start of an element's text. The bound keeps the cost linear for nested elements.
pub fn read_element_text(element: ElementRef) -> String {
    let text: String = element
        .descendants()
        .take(MAX_ELEMENT_TEXT_NODES)
        .filter_map(|node| node.value().as_text())
        .flat_map(|text| text.chars())
        .take(MAX_TEXT_CHARS)
        .collect();
    normalize_text(&text)
}

/// The start of an attribute's value, or an empty string. The bound keeps repeated reads cheap.
pub fn read_attribute<'a>(element: ElementRef<'a>, name: &str) -> &'a str {
    truncate_chars(element.attr(name).unwrap_or_default(), MAX_ATTRIBUTE_CHARS)
}

pub fn truncate_chars(text: &str, max_char_count: usize) -> &str {
    text.char_indices()
        .nth(max_char_count)
        .map_or(text, |(index, _)| &text[..index])
}

/// The lowercase letters and digits at the start of `text`, for comparing names.
pub fn fold_name(text: &str) -> String {
    truncate_chars(text, 300)
        .chars()
        .filter(|character| character.is_alphanumeric())
        .flat_map(char::to_lowercase)
        .collect()
}

/// The Dice coefficient, from 0 to 1, of two names' character bigrams. It needs no word boundaries.
pub fn measure_similarity(left: &str, right: &str) -> f32 {
    let collect_bigrams = |text: &str| -> HashSet<(char, char)> {
        let name = fold_name(text);
        name.chars().zip(name.chars().skip(1)).collect()
    };
    let (left, right) = (collect_bigrams(left), collect_bigrams(right));
    2.0 * left.intersection(&right).count() as f32 / (left.len() + right.len()).max(1) as f32
}
