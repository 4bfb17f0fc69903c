//! OpenAPI descriptions of the resources. One content type yields both `Name` and `NameInput`.

use utoipa::{
    IntoParams, PartialSchema, ToSchema,
    openapi::{
        Content, HttpMethod, KnownFormat, Object, ObjectBuilder, OneOfBuilder, Paths, Ref, RefOr,
        Required, Response, Schema, SchemaFormat, Type,
        path::{OperationBuilder, ParameterBuilder, ParameterIn},
        request_body::RequestBodyBuilder,
    },
};
use utoipa_actix_web::OpenApiFactory;

use super::{
    pull::Change,
    registry::RESOURCES,
    resource::{Resource, Sharing},
    routes::{DeletionQuery, ResourceRoutes},
    row::Visibility,
};
use crate::{openapi::describe_json_response, values::Timestamp};

impl<R: Resource> OpenApiFactory for ResourceRoutes<R> {
    fn paths(&self) -> Paths {
        let name = R::name();
        let input = Content::new(Some(Ref::from_schema_name(format!("{name}Input"))));
        let body = RequestBodyBuilder::new()
            .required(Some(Required::True))
            .content("application/json", input);
        let put = describe_operation::<R>("put")
            .request_body(Some(body.build()))
            .response("200", describe_json_response("The stored row", &name));
        let delete = describe_operation::<R>("delete")
            .parameters(Some(DeletionQuery::into_params(|| {
                Some(ParameterIn::Query)
            })))
            .response(
                "204",
                Response::new("The row is deleted, unless it was written later"),
            );

        let mut paths = Paths::new();
        paths.add_path_operation(Self::get_path(), vec![HttpMethod::Put], put);
        paths.add_path_operation(Self::get_path(), vec![HttpMethod::Delete], delete);
        paths
    }

    fn schemas(&self, schemas: &mut Vec<(String, RefOr<Schema>)>) {
        R::schemas(schemas);
        schemas.extend([
            (Visibility::name().into(), Visibility::schema()),
            (R::name().into(), describe_row::<R>().into()),
            (format!("{}Input", R::name()), describe_input::<R>().into()),
        ]);
    }
}

fn describe_operation<R: Resource>(verb: &str) -> OperationBuilder {
    let id = ParameterBuilder::new()
        .name("id")
        .parameter_in(ParameterIn::Path)
        .required(Required::True)
        .schema(Some(describe_uuid()));
    let operation_id = format!("{verb}_{}", R::KIND.get_name().replace('-', "_"));
    OperationBuilder::new()
        .operation_id(Some(operation_id))
        .parameter(id.build())
}

/// Describes the content with the fields that requests and responses share.
fn describe_common_fields<R: Resource>() -> ObjectBuilder {
    let RefOr::T(Schema::Object(content)) = R::schema() else {
        unreachable!("a resource is a struct with named fields");
    };
    let fields = ObjectBuilder::from(content)
        .property("createdAt", Ref::from_schema_name(Timestamp::name()))
        .property("updatedAt", Ref::from_schema_name(Timestamp::name()));
    match R::SHARING {
        Sharing::OwnVisibility => {
            fields.property("visibility", Ref::from_schema_name(Visibility::name()))
        }
        Sharing::FollowsParent | Sharing::OwnerOnly => fields,
    }
}

fn describe_input<R: Resource>() -> Object {
    let mut input = describe_common_fields::<R>().required("updatedAt").build();
    input.properties.retain(|_, property| {
        !matches!(property, RefOr::T(Schema::Object(field)) if field.read_only == Some(true))
    });
    input
}

fn describe_row<R: Resource>() -> Object {
    let fields = describe_common_fields::<R>()
        .property("id", describe_uuid())
        .property("ownerId", describe_uuid());
    require_all_properties(fields)
}

fn require_all_properties(builder: ObjectBuilder) -> Object {
    let mut object = builder.build();
    object.required = object.properties.keys().cloned().collect();
    object
}

fn describe_uuid() -> ObjectBuilder {
    ObjectBuilder::new()
        .schema_type(Type::String)
        .format(Some(SchemaFormat::KnownFormat(KnownFormat::Uuid)))
}

/// A union that `resource` discriminates.
impl PartialSchema for Change {
    fn schema() -> RefOr<Schema> {
        let variants = RESOURCES.iter().map(|resource| {
            let name = ObjectBuilder::new()
                .schema_type(Type::String)
                .enum_values(Some([resource.get_kind().get_name()]));
            let row = OneOfBuilder::new()
                .item(Ref::from_schema_name(resource.get_schema_name()))
                .item(Object::with_type(Type::Null));
            let variant = ObjectBuilder::new()
                .property("resource", name)
                .property("id", describe_uuid())
                .property("row", row);
            require_all_properties(variant)
        });
        variants
            .fold(OneOfBuilder::new(), OneOfBuilder::item)
            .into()
    }
}

impl ToSchema for Change {}
