//! The list of resources, for code that handles rows of several types at once.

use std::marker::PhantomData;

use anyhow::Context;
use async_trait::async_trait;
use serde_json::Value;
use sqlx::PgConnection;
use utoipa_actix_web::service_config::ServiceConfig;

use super::{
    access::Access,
    header::RowHeader,
    resource::{Resource, ResourceKind},
    routes::ResourceRoutes,
    row::{load_contents, load_rows},
};
use crate::{error::ApiResult, resources::*};

pub const RESOURCES: [&dyn AnyResource; 14] = [
    &PhantomData::<Person>,
    &PhantomData::<Preference>,
    &PhantomData::<PreferenceShare>,
    &PhantomData::<DateEvent>,
    &PhantomData::<GiftIdea>,
    &PhantomData::<GiftPromise>,
    &PhantomData::<Wishlist>,
    &PhantomData::<WishItem>,
    &PhantomData::<Goal>,
    &PhantomData::<Stage>,
    &PhantomData::<Task>,
    &PhantomData::<GoalIdea>,
    &PhantomData::<Album>,
    &PhantomData::<Photo>,
];

/// A type-erased [`Resource`].
#[async_trait]
pub trait AnyResource: Sync {
    fn get_kind(&self) -> ResourceKind;

    fn get_schema_name(&self) -> String;

    fn configure_routes(&self, config: &mut ServiceConfig);

    async fn load_json_rows(
        &self,
        connection: &mut PgConnection,
        access: &Access,
        headers: &[RowHeader],
    ) -> ApiResult<Vec<Value>>;

    async fn run_delete_hooks(
        &self,
        connection: &mut PgConnection,
        headers: &[RowHeader],
    ) -> ApiResult<()>;
}

#[async_trait]
impl<R: Resource> AnyResource for PhantomData<R> {
    fn get_kind(&self) -> ResourceKind {
        R::KIND
    }

    fn get_schema_name(&self) -> String {
        R::name().into_owned()
    }

    fn configure_routes(&self, config: &mut ServiceConfig) {
        config.service(ResourceRoutes::<R>(PhantomData));
    }

    async fn load_json_rows(
        &self,
        connection: &mut PgConnection,
        access: &Access,
        headers: &[RowHeader],
    ) -> ApiResult<Vec<Value>> {
        let rows = load_rows::<R>(connection, access, headers).await?;
        let values: Result<_, _> = rows.iter().map(serde_json::to_value).collect();
        Ok(values.context("cannot serialise a row")?)
    }

    async fn run_delete_hooks(
        &self,
        connection: &mut PgConnection,
        headers: &[RowHeader],
    ) -> ApiResult<()> {
        for (header, content) in headers
            .iter()
            .zip(load_contents::<R>(connection, headers).await?)
        {
            content.before_delete(connection, header.id).await?;
        }
        Ok(())
    }
}

/// Groups the headers that are not tombstones, keeping their order.
pub fn group_by_resource(headers: &[RowHeader]) -> Vec<(&'static dyn AnyResource, Vec<RowHeader>)> {
    let groups = RESOURCES.into_iter().filter_map(|resource| {
        let is_member =
            |header: &&RowHeader| header.resource == resource.get_kind() && !header.deleted;
        let members: Vec<RowHeader> = headers.iter().filter(is_member).copied().collect();
        (!members.is_empty()).then_some((resource, members))
    });
    groups.collect()
}
