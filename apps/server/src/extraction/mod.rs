//! Reads a product's title, price and image from the bytes of a shop page, without network access.

mod amount;
mod bot_check;
mod currency;
mod document;
mod image;
mod meta_tags;
mod page_text;
mod price;
mod routes;
mod scripts;
mod shops;
mod structured;
#[cfg(test)]
mod tests;
mod text;
mod title;
mod visible;

use url::Url;

pub use amount::Price;
pub use currency::is_symbol_of;
pub use document::ParseLimitError;
use meta_tags::MetaTags;
use page_text::PageText;
pub use routes::configure_routes;

/// What a page says about its main product.
#[derive(Debug, Default, PartialEq)]
pub struct Product {
    pub title: Option<String>,
    pub price: Option<Price>,
    pub image_url: Option<Url>,
}

/// A parsed page with the views of it that the title, price and image rules share.
struct Page<'a> {
    url: &'a Url,
    document: &'a scraper::Html,
    meta_tags: MetaTags<'a>,
    text: PageText<'a>,
    headings: Vec<title::Heading>,
    structured: structured::StructuredProduct,
    shop: Option<&'static shops::Shop>,
}

/// Extracts the main product of a page. `url` is the page's address after redirects.
///
/// This is CPU-bound: call it on a blocking thread.
pub fn extract_product(
    bytes: &[u8],
    content_type: Option<&str>,
    url: &Url,
) -> Result<Product, ParseLimitError> {
    let document = document::parse_document(bytes, content_type)?;
    let meta_tags = MetaTags::read(&document);
    let text = PageText::read(&document);
    let headings = title::find_headings(&text, &meta_tags);
    let page_titles: Vec<&str> = meta_tags
        .get_titles()
        .chain(headings.first().map(|heading| heading.text.as_str()))
        .collect();
    let structured = structured::read_product(&document, url, &page_titles);
    let page = Page {
        url,
        document: &document,
        meta_tags,
        text,
        headings,
        structured,
        shop: shops::find_shop(url),
    };

    if bot_check::is_bot_check(&page) {
        return Ok(Product::default());
    }
    let title = title::select_title(&page);
    Ok(Product {
        price: price::select_price(&page),
        image_url: image::select_image_url(&page, title.as_deref()),
        title,
    })
}
