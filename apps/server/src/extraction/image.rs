//! Chooses the product's image URL.

use scraper::ElementRef;
use url::Url;

use super::Page;
use super::document::select_elements;
use super::text::{Pattern, measure_similarity};

const MAX_URL_BYTES: usize = 4_096;
const MAX_IMAGE_COUNT: usize = 300;
const MIN_ALT_SIMILARITY: f32 = 0.7;
const META_KEYS: [&str; 5] = [
    "og:image:secure_url",
    "og:image",
    "og:image:url",
    "twitter:image",
    "twitter:image:src",
];
/// Lazy-loading scripts keep the image in a data attribute and a placeholder in `src`.
const SOURCE_ATTRIBUTES: [&str; 4] = ["data-old-hires", "data-src", "data-original", "src"];

static MAIN_IMAGE_NAME: Pattern =
    Pattern::new(r"(main|primary|big)[-_]?(product[-_]?)?(image|img|photo|pic)|wp-post-image");

pub fn select_image_url(page: &Page, title: Option<&str>) -> Option<Url> {
    let base_url = select_elements(page.document, "base")
        .find_map(|base| page.url.join(base.attr("href")?).ok())
        .unwrap_or_else(|| page.url.clone());
    let shop_image = page.shop.and_then(|shop| shop.find_image(page.document));
    let linked_images = select_elements(page.document, "link")
        .filter(|link| link.attr("rel") == Some("image_src"))
        .filter_map(|link| link.attr("href"))
        .take(1);
    let body_images = select_elements(page.document, "img")
        .take(MAX_IMAGE_COUNT)
        .filter(|image| {
            let mut names = ["id", "class"]
                .into_iter()
                .filter_map(|name| image.attr(name));
            names.any(|name| MAIN_IMAGE_NAME.is_match(name))
                || image.attr("alt").zip(title).is_some_and(|(alt, title)| {
                    measure_similarity(alt, title) >= MIN_ALT_SIMILARITY
                })
        });

    shop_image
        .into_iter()
        .flat_map(get_sources)
        .chain(page.structured.image.as_deref())
        .chain(
            META_KEYS
                .iter()
                .filter_map(|key| page.meta_tags.get_content(key)),
        )
        .chain(linked_images)
        .chain(body_images.take(1).flat_map(get_sources))
        .filter(|reference| !reference.trim().is_empty())
        .filter_map(|reference| base_url.join(reference).ok())
        .find(|url| matches!(url.scheme(), "http" | "https") && url.as_str().len() <= MAX_URL_BYTES)
}

fn get_sources(image: ElementRef<'_>) -> impl Iterator<Item = &str> {
    SOURCE_ATTRIBUTES
        .into_iter()
        .filter_map(move |name| image.attr(name))
}
