import type { paths } from "./schema.generated";

export type Method = "get" | "put" | "post" | "patch" | "delete";

/** The documented paths that support `M`. */
export type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends { responses: unknown } ? Path : never;
}[keyof paths];

type Operation<M extends Method, Path extends keyof paths> = paths[Path][M];

type ContentOf<Message> = Message extends { content: { "application/json": infer Json } }
  ? Json
  : Message extends { content: object }
    ? ArrayBuffer
    : undefined;

type BodyOption<Op> = Op extends { requestBody: infer Body }
  ? { body: ContentOf<Body> }
  : { body?: never };

export type OperationInput<M extends Method, Path extends keyof paths> =
  Operation<M, Path> extends {
    parameters: infer Parameters extends { path?: unknown; query?: unknown };
  }
    ? Pick<Parameters, "path" | "query"> & BodyOption<Operation<M, Path>>
    : never;

export type OperationResult<M extends Method, Path extends keyof paths> =
  Operation<M, Path> extends { responses: infer Responses }
    ? ContentOf<Responses[keyof Responses & (200 | 201 | 204)]>
    : never;
