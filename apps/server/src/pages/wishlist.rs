//! `/w/{token}`: the wishlist as guests see it.

use actix_web::{
    HttpMessage, HttpRequest,
    http::{
        StatusCode,
        header::{AcceptEncoding, ContentEncoding, Encoding},
    },
    route, web,
};
use askama::Template;
use uuid::Uuid;

use super::{
    assets::format_preview_image_url,
    cookies::get_cancel_tokens,
    error::{PageError, PageResult},
    response::{build_page_response, get_number_style},
    views::{StatusView, WishView, get_display_name},
};
use crate::{
    auth::OptionalUser,
    guest::{GuestItemStatus, GuestWishItem, OwnPledge, SharedWishlist, find_own_pledges},
    money::{NumberStyle, format_stored_amount},
    state::AppState,
};

#[derive(Template)]
#[template(path = "wishlist.html")]
struct WishlistPage<'a> {
    title: &'a str,
    owner_name: &'a str,
    share_token: &'a str,
    preview_description: String,
    preview_image_url: String,
    sections: Vec<Section<'a>>,
}

struct Section<'a> {
    heading: String,
    rows: Vec<Row<'a>>,
}

struct Row<'a> {
    id: Uuid,
    wish: WishView,
    status: StatusView,
    is_taken_by_others: bool,
    is_split: bool,
    can_reserve: bool,
    /// `None` if the item takes no pledge, or already has one of this visitor.
    pledge_label: Option<&'static str>,
    own_pledges: Vec<OwnPledgeView<'a>>,
}

struct OwnPledgeView<'a> {
    cancel_token: &'a str,
    amount: Option<String>,
}

#[route("/w/{token}", method = "GET", method = "HEAD")]
pub async fn show_wishlist(
    state: web::Data<AppState>,
    request: HttpRequest,
    viewer: OptionalUser,
    token: web::Path<String>,
) -> PageResult {
    let wishlist = find_wishlist(&state, &token, &viewer).await?;
    let style = get_number_style(&request);
    let cancel_tokens = get_cancel_tokens(&request);
    let html = render_wishlist(&state, &wishlist, &cancel_tokens, style);
    let mut response = build_page_response(StatusCode::OK);
    if cancel_tokens.is_empty() && accepts_gzip(&request) {
        let cache = &state.wishlist_cache;
        let body = cache.get_or_compress(&wishlist, style, html).await?;
        Ok(response.insert_header(ContentEncoding::Gzip).body(body))
    } else {
        Ok(response.body(html.await?))
    }
}

pub(super) async fn find_wishlist(
    state: &AppState,
    token: &str,
    viewer: &OptionalUser,
) -> PageResult<SharedWishlist> {
    let unavailable = PageError::not_found(
        "List unavailable",
        "This wishlist isn’t being shared right now. If it is shared again, the same link will work.",
    );
    let wishlist = SharedWishlist::find(&state.pool, token, viewer).await;
    wishlist.map_err(unavailable.if_not_found())
}

fn accepts_gzip(request: &HttpRequest) -> bool {
    let supported = [Encoding::gzip(), Encoding::identity()];
    let accepted = request.get_header::<AcceptEncoding>();
    accepted.and_then(|accepted| accepted.negotiate(supported.iter())) == Some(Encoding::gzip())
}

async fn render_wishlist(
    state: &AppState,
    wishlist: &SharedWishlist,
    cancel_tokens: &[String],
    style: NumberStyle,
) -> PageResult<String> {
    let items = wishlist.load_items(&state.pool).await?;
    let own_pledges = match cancel_tokens {
        [] => Vec::new(),
        tokens => find_own_pledges(&state.pool, tokens).await?,
    };
    let rows = items
        .iter()
        .map(|item| create_row(item, &own_pledges, style));
    let owner_name = get_display_name(&wishlist.owner_name);
    let page = WishlistPage {
        title: &wishlist.title,
        owner_name,
        share_token: &wishlist.share_token,
        preview_description: format!(
            "{owner_name}’s wishlist. Reserve a gift or chip in, with no account needed."
        ),
        preview_image_url: format_preview_image_url(&state.config.public_url),
        sections: group_rows(rows),
    };
    Ok(page.render()?)
}

fn create_row<'a>(
    item: &GuestWishItem,
    own_pledges: &'a [OwnPledge],
    style: NumberStyle,
) -> Row<'a> {
    let own_pledges: Vec<_> = own_pledges
        .iter()
        .filter(|pledge| pledge.item_id == item.id)
        .map(|pledge| OwnPledgeView {
            cancel_token: &pledge.cancel_token,
            amount: (pledge.amount)
                .map(|amount| format_stored_amount(amount, &pledge.currency, style)),
        })
        .collect();
    let pledge_label = match item.status {
        GuestItemStatus::Available => "Split it",
        _ => "Chip in",
    };
    Row {
        id: item.id,
        wish: WishView::from_item(item, style),
        status: StatusView::from_item(item, style),
        is_taken_by_others: item.status == GuestItemStatus::Taken && own_pledges.is_empty(),
        is_split: item.remaining_amount.is_some(),
        can_reserve: item.can_reserve,
        pledge_label: (item.can_pledge && own_pledges.is_empty()).then_some(pledge_label),
        own_pledges,
    }
}

/// Puts the visitor's own reservations first.
fn group_rows<'a>(rows: impl Iterator<Item = Row<'a>>) -> Vec<Section<'a>> {
    let (other_rows, own_rows): (Vec<_>, Vec<_>) = rows.partition(|row| row.own_pledges.is_empty());
    let other_heading = match other_rows.len() {
        _ if !own_rows.is_empty() => "Other wishes".to_owned(),
        1 => "1 wish".to_owned(),
        row_count => format!("{row_count} wishes"),
    };
    [
        ("Your gifts".to_owned(), own_rows),
        (other_heading, other_rows),
    ]
    .into_iter()
    .filter(|(_, rows)| !rows.is_empty())
    .map(|(heading, rows)| Section { heading, rows })
    .collect()
}
