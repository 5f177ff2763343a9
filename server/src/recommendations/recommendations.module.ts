import { Module } from '@nestjs/common';

import { SimilarBooksController } from './similar-books.controller.js';
import { SetsController } from './sets.controller.js';

@Module({ controllers: [SimilarBooksController, SetsController] })
export class RecommendationsModule {}
