# Read by openapi-typescript: `npm run generate:types` writes both outputs.
apis:
  app:
    root: server/openapi.yaml
    x-openapi-ts:
      output: src/models/api.generated.ts
  server:
    root: server/openapi.yaml
    x-openapi-ts:
      output: server/src/api.generated.ts
