import { setTimeout } from 'node:timers/promises';

import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';

import { buildCatalogIndexAsync } from './build-catalog-index.js';
import type { CatalogIndex } from './catalog-index.js';
import { CatalogIndexRepository } from './catalog-index.repository.js';

const RELOAD_TIMEOUT_MS = 1500;

interface Load {
  version: number | undefined;
  /** Settles when the load does, or after RELOAD_TIMEOUT_MS if an older index can be served. */
  ready: Promise<CatalogIndex>;
}

/** Caches the catalog index, and checks it against the version in PostgreSQL on every use. */
@Injectable()
export class CatalogIndexService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(CatalogIndexService.name);
  private index?: CatalogIndex;
  private latestLoad?: Load;
  private loadQueue: Promise<unknown> = Promise.resolve();

  constructor(private readonly catalog: CatalogIndexRepository) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.getIndex().catch(() => {
      this.logger.warn('The catalog is unavailable; the first request will load it');
    });
  }

  async onModuleDestroy(): Promise<void> {
    await this.loadQueue;
  }

  async getIndex(): Promise<CatalogIndex> {
    const version = await this.catalog.getVersion();
    if (!this.latestLoad || this.latestLoad.version !== version) {
      this.latestLoad = { version, ready: this.startLoad() };
    }
    const readyIndex = await this.latestLoad.ready;
    return this.index ?? readyIndex;
  }

  private startLoad(): Promise<CatalogIndex> {
    // Loads run one at a time, so that an older snapshot never replaces a newer one.
    const load = this.loadQueue.then(async () => {
      const { books, neighborRows } = await this.catalog.readSnapshot();
      this.index = await buildCatalogIndexAsync(books, neighborRows);
      return this.index;
    });
    this.loadQueue = load.catch(() => {
      this.logger.warn('Loading the catalog failed; the next request will retry');
      this.latestLoad = undefined;
    });
    return this.index
      ? Promise.race([load, setTimeout(RELOAD_TIMEOUT_MS, this.index, { ref: false })])
      : load;
  }
}
