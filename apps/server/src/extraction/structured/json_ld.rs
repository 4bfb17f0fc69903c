//! Reads JSON-LD scripts into items.

use scraper::Html;
use serde_json_lenient::Value as Json;

use super::item::{Item, Value};
use crate::extraction::document::select_elements;

/// Parsed JSON takes up to a hundred times the memory of its source.
pub const MAX_TOTAL_BYTES: usize = 1024 * 1024;
const MAX_ARRAY_LENGTH: usize = 250;
const MAX_KEY_BYTES: usize = 100;

/// Returns an item that holds the content of every script. Invalid scripts are skipped.
pub fn read_items(document: &Html) -> Item {
    let mut root = Item::default();
    let mut remaining_bytes = MAX_TOTAL_BYTES;
    let scripts = select_elements(document, "script").filter(|script| {
        script
            .attr("type")
            .is_some_and(|value| value.to_lowercase().contains("ld+json"))
    });
    for script in scripts {
        let source: String = script.text().collect();
        if let Some(rest) = remaining_bytes.checked_sub(source.len()) {
            remaining_bytes = rest;
            if let Some(json) = parse_script(&source) {
                add_json(&mut root, "graph", json);
            }
        }
    }
    root
}

/// Ignores CDATA markers, comments and semicolons around the value. The parser limits the nesting.
fn parse_script(source: &str) -> Option<Json> {
    let source = source.replace("<![CDATA[", "").replace("]]>", "");
    let value = source.get(source.find(['{', '['])?..=source.rfind(['}', ']'])?)?;
    serde_json_lenient::from_str_lenient(value).ok()
}

pub fn add_json(item: &mut Item, name: &str, json: Json) {
    match json {
        Json::Null => {}
        Json::Bool(flag) => item.add_property(name, Value::Text(flag.to_string())),
        Json::String(text) => item.add_property(name, Value::Text(text.trim().to_owned())),
        Json::Number(number) => {
            // Four decimals cannot be mistaken for a group of thousands.
            let text = format!("{:.4}", number.as_f64().unwrap_or_default());
            item.add_property(name, Value::Text(text));
        }
        Json::Array(values) => {
            for value in values.into_iter().take(MAX_ARRAY_LENGTH) {
                add_json(item, name, value);
            }
        }
        Json::Object(entries) => {
            let mut child = Item::default();
            for (key, value) in entries
                .into_iter()
                .filter(|(key, _)| key.len() <= MAX_KEY_BYTES)
            {
                add_json(&mut child, &key, value);
            }
            item.add_property(name, Value::Item(child));
        }
    }
}
