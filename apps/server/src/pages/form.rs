//! The reserve and pledge forms. Each is a page of its own, which the script shows in a dialog.

use actix_web::{HttpRequest, ResponseError, get, http::StatusCode, post, web};
use askama::Template;
use serde::Deserialize;

use super::{
    cookies::create_reservation_cookie,
    error::{PageError, PageResult},
    form_input::{FormErrors, FormValues},
    response::{build_reservation_redirect, get_number_style, render_page},
    views::{StatusView, WishView},
    wishlist::find_wishlist,
};
use crate::{
    auth::OptionalUser,
    crypto::generate_token,
    error::{ApiError, ErrorCode},
    guest::{GuestItemStatus, GuestWishItem, SharedWishlist, create_pledge},
    money::{NumberStyle, format_stored_amount, get_currency_symbol, get_stored_currency},
    rate_limit::ClientAddress,
    state::AppState,
};

#[derive(Deserialize)]
struct FormPath {
    token: String,
    item_id: String,
    action: String,
}

#[derive(Template)]
#[template(path = "guest_form.html")]
struct FormPage {
    wishlist: SharedWishlist,
    item: GuestWishItem,
    is_pledge: bool,
    style: NumberStyle,
    values: FormValues,
    errors: FormErrors,
}

#[get("/w/{token}/items/{item_id}/{action:reserve|pledge}")]
pub async fn show_form(
    state: web::Data<AppState>,
    request: HttpRequest,
    viewer: OptionalUser,
    path: web::Path<FormPath>,
) -> PageResult {
    let mut page = FormPage::load(&state, &request, &viewer, &path).await?;
    page.values.idempotency_key = generate_token();
    render_page(StatusCode::OK, &page)
}

#[post("/w/{token}/items/{item_id}/{action:reserve|pledge}")]
pub async fn submit_form(
    state: web::Data<AppState>,
    request: HttpRequest,
    client: ClientAddress,
    viewer: OptionalUser,
    path: web::Path<FormPath>,
    web::Form(values): web::Form<FormValues>,
) -> PageResult {
    let mut page = FormPage::load(&state, &request, &viewer, &path).await?;
    page.values = values;
    let input = match page
        .values
        .parse_request(&page.item, page.is_pledge, page.style)
    {
        Ok(input) => input,
        Err(errors) => {
            page.errors = errors;
            return render_page(StatusCode::UNPROCESSABLE_ENTITY, &page);
        }
    };
    match create_pledge(&state, client, &page.wishlist, page.item.id, &input).await {
        Ok(cancel_token) => {
            let cookie = create_reservation_cookie(&state.config, &path.token, &cancel_token);
            let mut response = build_reservation_redirect(&cancel_token);
            Ok(response.cookie(cookie).finish())
        }
        Err(error) => {
            // Another guest may have changed the item's status since it was loaded.
            page.item = find_item(&state, &page.wishlist, &path.item_id).await?;
            page.errors = page.describe_refusal(&error);
            render_page(error.status_code(), &page)
        }
    }
}

async fn find_item(
    state: &AppState,
    wishlist: &SharedWishlist,
    item_id: &str,
) -> PageResult<GuestWishItem> {
    let item_id = item_id.parse().map_err(|_| PageError::PAGE_NOT_FOUND)?;
    let removed = PageError::not_found("No longer on the list", "This wish has been removed.")
        .with_list_link(&wishlist.share_token);
    let item = wishlist.find_item(&state.pool, item_id).await;
    item.map_err(removed.if_not_found())
}

impl FormPage {
    async fn load(
        state: &AppState,
        request: &HttpRequest,
        viewer: &OptionalUser,
        path: &FormPath,
    ) -> PageResult<Self> {
        let wishlist = find_wishlist(state, &path.token, viewer).await?;
        Ok(Self {
            item: find_item(state, &wishlist, &path.item_id).await?,
            wishlist,
            is_pledge: path.action == "pledge",
            style: get_number_style(request),
            values: FormValues::default(),
            errors: FormErrors::default(),
        })
    }

    /// A refusal that closes the form needs no message, because the heading explains it.
    fn describe_refusal(&self, error: &ApiError) -> FormErrors {
        let mut errors = FormErrors::default();
        match (error.code, self.item.remaining_amount) {
            (ErrorCode::PledgeExceedsRemaining, Some(amount)) => {
                let amount = format_stored_amount(amount, &self.item.currency, self.style);
                errors.amount = Some(format!("Only {amount} is left to cover."));
            }
            (ErrorCode::RateLimited, _) => {
                errors.form = Some("Too many tries. Wait a minute, then try again.");
            }
            _ => errors.form = Some("That didn’t go through. Please try again."),
        }
        errors
    }

    fn is_open(&self) -> bool {
        if self.is_pledge {
            self.item.can_pledge
        } else {
            self.item.can_reserve
        }
    }

    fn get_heading(&self) -> &'static str {
        match (self.item.status, self.is_pledge) {
            (GuestItemStatus::Taken, _) | (GuestItemStatus::SplitOpen, false) => "Just taken",
            (GuestItemStatus::SplitOpen, true) => "Chip in",
            (GuestItemStatus::Available, false) => "Reserve this gift",
            (GuestItemStatus::Available, true) if self.item.can_pledge => "Split this gift",
            (GuestItemStatus::Available, true) => "This gift can’t be split",
        }
    }

    fn get_wish(&self) -> WishView {
        WishView::from_item(&self.item, self.style)
    }

    fn get_status(&self) -> StatusView {
        StatusView::from_item(&self.item, self.style)
    }

    fn get_currency_symbol(&self) -> &'static str {
        get_currency_symbol(get_stored_currency(&self.item.currency))
    }
}
