import type { paths } from './generated/schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** Maps "get /books/{id}" and so on to the generated description of that operation. */
type Operations = {
  [
    Entry in {
      [Path in keyof paths]: {
        [M in Method]: paths[Path][M] extends undefined ? never : [`${M} ${Path}`, paths[Path][M]];
      }[Method];
    }[keyof paths] as Entry[0]
  ]: Entry[1];
};

export type Route = keyof Operations;

type Content<Message> = Message extends { content: infer Types } ? Types[keyof Types] : undefined;

export type RouteParameters<R extends Route> = Operations[R]['parameters'];

/** The generated types describe an uploaded file as a string. */
export type RequestBody<R extends Route> = R extends 'post /imports'
  ? ArrayBuffer
  : Content<Operations[R]['requestBody']>;

export type ResponseBody<R extends Route> = Content<
  Operations[R]['responses'][Exclude<keyof Operations[R]['responses'], 'default'>]
>;
