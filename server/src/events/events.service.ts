import { Injectable } from '@nestjs/common';

import { EventsRepository } from './events.repository.js';
import type { EventBatch } from './events.schemas.js';

@Injectable()
export class EventsService {
  constructor(private readonly events: EventsRepository) {}

  recordEvents({ install_id, events }: EventBatch): Promise<void> {
    // An exact time would match the event to a reader's record of the same moment.
    const receivedAt = new Date();
    receivedAt.setUTCMinutes(0, 0, 0);
    return this.events.insert(
      events.map(({ name }) => ({ install_id, name, received_at: receivedAt })),
    );
  }
}
