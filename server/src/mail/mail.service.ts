import { HttpStatus, Inject, Injectable, Logger } from '@nestjs/common';
import nodemailer from 'nodemailer';
import { z } from 'zod';

import { SERVER_CONFIG, type ServerConfig } from '../config/server-config.js';
import { ApiError } from '../http/api-error.js';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

const SMTP_TIMEOUT_MS = 4000;

// The message of an SMTP error can quote the recipient's address, so only its codes are logged.
const smtpErrorSchema = z.object({ code: z.string(), responseCode: z.number().optional() });

@Injectable()
export class MailService {
  private readonly logger = new Logger(MailService.name);
  private readonly transport: ReturnType<typeof nodemailer.createTransport>;

  constructor(@Inject(SERVER_CONFIG) config: ServerConfig) {
    this.transport = nodemailer.createTransport(
      {
        url: config.SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
        dnsTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.MAIL_FROM },
    );
  }

  async sendMail(message: MailMessage): Promise<void> {
    try {
      await this.transport.sendMail(message);
    } catch (error) {
      this.logger.error(
        `SMTP delivery failed: ${JSON.stringify(smtpErrorSchema.safeParse(error).data)}`,
      );
      throw new ApiError(
        HttpStatus.SERVICE_UNAVAILABLE,
        'mail_unavailable',
        'The SMTP server did not accept the message',
      );
    }
  }
}
