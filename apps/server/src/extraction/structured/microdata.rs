//! Reads microdata and RDFa attributes into items.

use scraper::{ElementRef, Html};

use super::item::{Item, Value};
use crate::extraction::text::read_element_text;

const MAX_PROPERTY_COUNT: usize = 5_000;

/// Returns an item that holds every top-level item, and the properties that have no enclosing item.
pub fn read_items(document: &Html) -> Item {
    let mut reader = Reader {
        top_level_items: Vec::new(),
        property_count: 0,
    };
    let mut root = Item::default();
    reader.read_element(document.root_element(), &mut root);
    for item in reader.top_level_items {
        root.add_property("graph", Value::Item(item));
    }
    root
}

struct Reader {
    top_level_items: Vec<Item>,
    property_count: usize,
}

impl Reader {
    /// The recursion is bounded by the parser's depth limit.
    fn read_element(&mut self, element: ElementRef, parent: &mut Item) {
        if self.property_count >= MAX_PROPERTY_COUNT {
            return;
        }
        let name = get_property_name(element);
        self.property_count += usize::from(name.is_some());
        let item_type = element.attr("itemtype").or_else(|| element.attr("typeof"));

        if item_type.is_none() && element.attr("itemscope").is_none() {
            if let Some(name) = name {
                parent.add_property(name, Value::Text(read_value(element, name)));
            }
            for child in element.child_elements() {
                self.read_element(child, parent);
            }
            return;
        }

        let mut item = Item::default();
        item.add_property(
            "type",
            Value::Text(item_type.unwrap_or_default().to_owned()),
        );
        for child in element.child_elements() {
            self.read_element(child, &mut item);
        }
        match name {
            Some(name) => parent.add_property(name, Value::Item(item)),
            None => self.top_level_items.push(item),
        }
    }
}

/// Of several names, `price` is the one that matters, as in `itemprop="lowPrice price"`.
fn get_property_name(element: ElementRef<'_>) -> Option<&str> {
    let names = element
        .attr("itemprop")
        .or_else(|| element.attr("property"))?;
    let is_open_graph = names.starts_with("og:") || names.starts_with("product:");
    names
        .split_whitespace()
        .min_by_key(|name| *name != "price")
        .filter(|_| !is_open_graph)
}

fn read_value(element: ElementRef, name: &str) -> String {
    let is_text_property = name.ends_with("name") || name.ends_with("price");
    let attributes: &[&str] = if is_text_property {
        &["content", "value"]
    } else {
        &["content", "data-src", "src", "href", "value"]
    };
    attributes
        .iter()
        .filter_map(|attribute| element.attr(attribute))
        .map(str::trim)
        .find(|value| !value.is_empty())
        .map_or_else(|| read_element_text(element), str::to_owned)
}
