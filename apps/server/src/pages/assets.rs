//! Static files, embedded in the binary and served under a fingerprint of their content.

use std::{
    hash::{DefaultHasher, Hash, Hasher},
    sync::LazyLock,
};

use actix_web::{
    HttpResponse, get,
    http::header::{self, ContentEncoding},
    web,
};

use super::error::{PageError, PageResult};

#[derive(Hash)]
struct Asset {
    name: &'static str,
    content_type: &'static str,
    bytes: &'static [u8],
}

macro_rules! embed_asset {
    ($name:literal, $content_type:expr) => {
        Asset {
            name: $name,
            content_type: $content_type,
            bytes: include_bytes!(concat!("../../assets/", $name)),
        }
    };
}

const JAVASCRIPT: &str = "text/javascript; charset=utf-8";

/// One response, so that a single request blocks rendering.
const STYLES: &str = concat!(
    include_str!("../../assets/theme.css"),
    include_str!("../../assets/controls.css"),
    include_str!("../../assets/layout.css"),
    include_str!("../../assets/wishlist.css"),
);

static ASSETS: &[Asset] = &[
    Asset {
        name: "styles.css",
        content_type: "text/css; charset=utf-8",
        bytes: STYLES.as_bytes(),
    },
    embed_asset!("main.js", JAVASCRIPT),
    embed_asset!("documents.js", JAVASCRIPT),
    embed_asset!("socket.js", JAVASCRIPT),
    // A subset of @expo-google-fonts/fraunces, made with: pyftsubset Fraunces_600SemiBold.ttf
    // --flavor=woff2 --no-hinting --layout-features=kern,liga,rvrn
    // --unicodes=20-7E,A0-17F,218-21B,2013,2014,2018,2019,201C,201D,2026,20AC
    embed_asset!("fraunces-600.woff2", "font/woff2"),
    embed_asset!("fraunces-LICENSE.txt", "text/plain; charset=utf-8"),
    embed_asset!("icon.png", "image/png"),
    embed_asset!("link-preview.jpg", "image/jpeg"),
];

/// All assets share one fingerprint, so that they can refer to each other by relative URL.
static BASE_PATH: LazyLock<String> = LazyLock::new(|| {
    let mut hasher = DefaultHasher::new();
    ASSETS.hash(&mut hasher);
    format!("/assets/{:x}", hasher.finish())
});

pub fn get_base_path() -> &'static str {
    &BASE_PATH
}

pub fn format_preview_image_url(public_url: &str) -> String {
    format!("{public_url}{}/link-preview.jpg", get_base_path())
}

#[get("/assets/{fingerprint}/{name}")]
pub async fn serve_asset(path: web::Path<(String, String)>) -> PageResult {
    let (fingerprint, name) = path.into_inner();
    let asset = ASSETS.iter().find(|asset| asset.name == name);
    let asset = asset.ok_or(PageError::PAGE_NOT_FOUND)?;
    // During a rolling deployment, a page from another version asks for another fingerprint.
    let cache_control = if get_base_path() == format!("/assets/{fingerprint}") {
        "public, max-age=31536000, immutable"
    } else {
        "no-store"
    };
    let mut response = HttpResponse::Ok();
    response
        .content_type(asset.content_type)
        .insert_header((header::CACHE_CONTROL, cache_control));
    if !asset.content_type.starts_with("text/") {
        response.insert_header(ContentEncoding::Identity);
    }
    Ok(response.body(asset.bytes))
}
