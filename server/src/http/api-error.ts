import { HttpException, type HttpStatus } from '@nestjs/common';

/** An error that the client receives as `{code, message}`. */
export class ApiError extends HttpException {
  constructor(status: HttpStatus, errorCode: string, message: string) {
    super(message, status, { errorCode });
  }
}
