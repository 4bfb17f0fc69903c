use super::{build_json_ld, extract};

fn extract_image_url(html: &str) -> Option<String> {
    extract(html).image_url.map(String::from)
}

#[test]
fn prefers_the_declared_name_and_decodes_its_entities() {
    let product = build_json_ld(r#"{"@type": "Product", "name": "Salt &amp; pepper\u0000 <set>"}"#);
    assert_eq!(
        extract(&format!("<title>Kitchen</title>{product}"))
            .title
            .unwrap(),
        "Salt & pepper <set>"
    );
}

#[test]
fn removes_the_shop_name_from_the_title() {
    for title in [
        "Mug - blue | Kitchen | Acme",
        "Mug - blue – Shop.example",
        "Acme Home: Mug - blue",
        "Mug - blue - Acme Home UK",
    ] {
        let html =
            format!("<meta property=og:site_name content='Acme Home'><title>{title}</title>");
        assert_eq!(
            extract(&html).title.unwrap(),
            "Mug - blue",
            "title: {title}"
        );
    }
}

#[test]
fn prefers_a_heading_that_the_title_contains() {
    let html = "<title>Buy Stoneware mug online</title><h1>Stoneware mug</h1>";
    assert_eq!(extract(html).title.unwrap(), "Stoneware mug");
}

#[test]
fn uses_the_heading_when_the_title_is_the_shop_name() {
    assert_eq!(
        extract("<title>shop.example</title><h1>Mug</h1>")
            .title
            .unwrap(),
        "Mug"
    );
}

#[test]
fn truncates_the_title_to_200_characters() {
    assert_eq!(
        extract(&format!("<title>{}</title>", "é".repeat(300)))
            .title
            .unwrap(),
        "é".repeat(200)
    );
}

#[test]
fn resolves_a_relative_image_against_the_page_url() {
    let image_url = extract_image_url("<meta property=og:image content=main.jpg>");
    assert_eq!(
        image_url.unwrap(),
        "https://shop.example/items/mug/main.jpg"
    );
}

#[test]
fn resolves_a_relative_image_against_the_base_element() {
    let image_url =
        extract_image_url("<base href=//cdn.example/a/><meta property=og:image content=main.jpg>");
    assert_eq!(image_url.unwrap(), "https://cdn.example/a/main.jpg");
}

#[test]
fn prefers_the_declared_image_object() {
    let product = build_json_ld(
        r#"{"@type": "Product", "image": [{"@type": "ImageObject", "url": "/mug.jpg"}]}"#,
    );
    let image_url = extract_image_url(&format!(
        "<meta property=og:image content=/logo.png>{product}"
    ));
    assert_eq!(image_url.unwrap(), "https://shop.example/mug.jpg");
}

#[test]
fn falls_back_to_the_image_captioned_with_the_title() {
    let html = "<title>Blue mug</title><img src=/logo.png alt=Acme><img src='data:,' data-src=/mug.jpg alt='Blue mug'>";
    assert_eq!(
        extract_image_url(html).unwrap(),
        "https://shop.example/mug.jpg"
    );
}

#[test]
fn rejects_an_image_url_that_is_not_http() {
    for url in [
        "javascript:alert(1)",
        "data:image/png;base64,AAAA",
        "file:///mug.jpg",
    ] {
        assert_eq!(
            extract_image_url(&format!("<meta property=og:image content='{url}'>")),
            None
        );
    }
}
