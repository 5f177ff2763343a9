import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from '@nestjs/swagger';

import { errorSchema } from './common.schemas.js';

export function createOpenApiDocument(app: INestApplication): OpenAPIObject {
  const header = new DocumentBuilder()
    .setTitle('Tercet API')
    .setVersion('1.0.0')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .addGlobalResponse({ status: 'default', description: 'Error', standardSchema: errorSchema })
    .build();
  return SwaggerModule.createDocument(app, header, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
}
