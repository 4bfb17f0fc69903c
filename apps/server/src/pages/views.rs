//! Display values that several templates share.

use url::Url;
use uuid::Uuid;

use crate::{
    guest::{GuestItemStatus, GuestWishItem, ReservedItem},
    money::{NumberStyle, format_stored_amount},
};

const HUE_COUNT: u32 = 6;

pub struct WishView {
    pub title: String,
    pub note: String,
    /// The price and the shop's host name.
    pub details: String,
    pub shop_url: Option<Url>,
    pub priority: Option<i32>,
    pub photo_path: Option<String>,
    pub hue: u32,
}

impl WishView {
    pub fn from_item(item: &GuestWishItem, style: NumberStyle) -> Self {
        let shop_url = item.url.as_deref().and_then(parse_web_url);
        Self {
            title: item.title.clone(),
            note: item.note.clone(),
            details: format_details(item.price, &item.currency, shop_url.as_ref(), style),
            shop_url,
            priority: Some(item.priority),
            photo_path: item.photo_path.clone(),
            hue: get_hue_index(item.id),
        }
    }

    pub fn from_reserved_item(item: &ReservedItem, style: NumberStyle) -> Self {
        let shop_url = item.url.as_deref().and_then(parse_web_url);
        Self {
            title: item.title.clone(),
            note: item.note.clone(),
            details: format_details(item.price, &item.currency, shop_url.as_ref(), style),
            shop_url,
            priority: None,
            photo_path: item.photo_path.clone(),
            hue: get_hue_index(item.id),
        }
    }
}

pub struct StatusView {
    pub label: String,
    pub class: &'static str,
    pub pledged_percent: Option<i64>,
}

impl StatusView {
    pub fn from_item(item: &GuestWishItem, style: NumberStyle) -> Self {
        match (item.status, item.remaining_amount.zip(item.price)) {
            (GuestItemStatus::Available, _) => Self::new("Available", "available"),
            (GuestItemStatus::SplitOpen, Some((remaining_amount, price))) => {
                Self::for_open_split(remaining_amount, price, &item.currency, style)
            }
            (_, Some(_)) => Self::new("Taken · Split complete", "taken"),
            (_, None) => Self::new("Taken", "taken"),
        }
    }

    pub fn new(label: &str, class: &'static str) -> Self {
        Self {
            label: label.to_owned(),
            class,
            pledged_percent: None,
        }
    }

    pub fn for_open_split(
        remaining_amount: i64,
        price: i64,
        currency: &str,
        style: NumberStyle,
    ) -> Self {
        let remaining_text = format_stored_amount(remaining_amount, currency, style);
        Self {
            label: format!("Split open · {remaining_text} remaining"),
            class: "split-open",
            pledged_percent: ((price - remaining_amount) * 100).checked_div(price),
        }
    }
}

/// Returns `text` as a URL if it may become an anchor, which only `http` and `https` may.
pub fn parse_web_url(text: &str) -> Option<Url> {
    let url = Url::parse(text).ok()?;
    matches!(url.scheme(), "http" | "https").then_some(url)
}

pub fn get_display_host(url: &Url) -> &str {
    let host = url.host_str().unwrap_or_default();
    host.strip_prefix("www.").unwrap_or(host)
}

/// An account has no display name until its first sign-in is finished.
pub fn get_display_name(name: &str) -> &str {
    match name.trim() {
        "" => "Your friend",
        name => name,
    }
}

pub fn get_initial(name: &str) -> String {
    let initial = name.chars().find(|character| character.is_alphanumeric());
    initial.unwrap_or('?').to_uppercase().collect()
}

fn format_details(
    price: Option<i64>,
    currency: &str,
    shop_url: Option<&Url>,
    style: NumberStyle,
) -> String {
    let price = price.map(|price| format_stored_amount(price, currency, style));
    let parts = [price.as_deref(), shop_url.map(get_display_host)];
    parts.into_iter().flatten().collect::<Vec<_>>().join(" · ")
}

/// Matches the app's `getHueForId`, so that an item has one colour everywhere.
fn get_hue_index(id: Uuid) -> u32 {
    let hash_byte = |hash: u32, byte: u8| (hash * 31 + u32::from(byte)) % 1_000_003;
    id.to_string().bytes().fold(0, hash_byte) % HUE_COUNT
}
