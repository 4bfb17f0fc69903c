//! `GET /v1/socket`: authentication, then the loop over client frames and events.

use std::{convert::Infallible, pin::pin, time::Duration};

use actix_web::{HttpRequest, HttpResponse, get, web};
use tokio::time::{sleep, timeout};
use utoipa_actix_web::service_config::ServiceConfig;

use super::{
    connection::{Connection, Disconnect},
    frames::{ClientFrame, ServerFrame},
    subscriber::Subscriber,
};
use crate::{
    couple::{Message, store_message},
    error::{ApiError, ApiResult, ErrorCode},
    json::parse_object,
    state::AppState,
};

const AUTH_TIMEOUT: Duration = Duration::from_secs(10);

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(open_socket);
}

/// Upgrades to a WebSocket, whose first frame must have the type `auth`.
#[utoipa::path(security(()), responses((status = 101)))]
#[get("/v1/socket")]
async fn open_socket(
    state: web::Data<AppState>,
    request: HttpRequest,
    payload: web::Payload,
) -> ApiResult<HttpResponse> {
    let (response, session, stream) = actix_ws::handle(&request, payload)
        .map_err(|error| ApiError::new(ErrorCode::MalformedRequest, error.to_string()))?;
    actix_web::rt::spawn(async move {
        let mut connection = Connection::new(session, stream);
        let reason = tokio::select! {
            Err(reason) = serve_connection(&state, &mut connection) => reason,
            () = state.shutdown.cancelled() => Disconnect::Shutdown,
        };
        connection.close(reason).await;
    });
    Ok(response)
}

/// The futures that query the database are boxed, so that an idle socket does not reserve their size.
async fn serve_connection(
    state: &AppState,
    connection: &mut Connection,
) -> Result<Infallible, Disconnect> {
    let frame = timeout(AUTH_TIMEOUT, connection.receive_frame())
        .await
        .or(Err(ErrorCode::Unauthorized))??;
    if frame.frame_type != "auth" {
        return Err(ApiError::new(
            ErrorCode::Unauthorized,
            "The first frame must have the type auth",
        )
        .into());
    }
    let mut subscriber =
        Box::pin(Subscriber::authenticate(state, parse_object(&frame.data)?)).await?;
    let mut subscription = state.hub.subscribe(subscriber.get_topic());
    if let Subscriber::User(subscriber) = &subscriber {
        // A revocation before the subscription started is not delivered as an event.
        Box::pin(subscriber.check_session(state)).await?;
    }
    connection
        .send_reply(ServerFrame::AuthOk {}, frame.request_id)
        .await?;

    let mut expiry = pin!(sleep(subscriber.get_remaining_lifetime()));
    loop {
        tokio::select! {
            frame = connection.receive_frame() => {
                Box::pin(answer_frame(state, connection, &subscriber, frame?)).await?;
            }
            delivery = subscription.receive_delivery() => {
                Box::pin(subscriber.forward_delivery(state, connection, delivery)).await?;
            }
            () = &mut expiry => return Err(ErrorCode::Unauthorized.into()),
        }
    }
}

async fn answer_frame(
    state: &AppState,
    connection: &mut Connection,
    subscriber: &Subscriber,
    frame: ClientFrame,
) -> Result<(), Disconnect> {
    let result = match frame.frame_type.as_str() {
        "ping" => {
            return connection
                .send_reply(ServerFrame::Pong {}, frame.request_id)
                .await;
        }
        "message:send" => send_message(state, subscriber, &frame).await,
        _ => Err(ApiError::invalid_value(
            "type",
            "must be ping or message:send",
        )),
    };
    let reply = result
        .as_ref()
        .map_or_else(ServerFrame::Error, ServerFrame::Ack);
    connection.send_reply(reply, frame.request_id).await
}

async fn send_message(
    state: &AppState,
    subscriber: &Subscriber,
    frame: &ClientFrame,
) -> ApiResult<Message> {
    let Subscriber::User(subscriber) = subscriber else {
        return Err(ErrorCode::Unauthorized.into());
    };
    store_message(&state.pool, subscriber.user.id, parse_object(&frame.data)?).await
}
