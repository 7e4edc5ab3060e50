import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { cleanupOpenApiDoc } from 'nestjs-zod';

/** Serves the OpenAPI document at `/docs`. */
export function serveDocs(relay: INestApplication): void {
  const outline = new DocumentBuilder()
    .setTitle('Lailo relay')
    .setDescription("Live data, reminders, address search and trip planning for Taiwan's transit")
    .setVersion('1')
    .addBearerAuth()
    .build();
  SwaggerModule.setup(
    'docs',
    relay,
    () => cleanupOpenApiDoc(SwaggerModule.createDocument(relay, outline)),
    { ui: false, raw: ['json'], jsonDocumentUrl: 'docs' },
  );
}
