import { Controller, Get, Query } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';

import { type LinkVerification, linkVerificationSchema } from './auth.schemas.js';
import { Public } from './public.decorator.js';
import { renderSignInPage } from './sign-in-templates.js';

/** Never consumes the token, because mail scanners follow links. */
@Controller('sign-in')
@ApiExcludeController()
export class SignInPageController {
  @Get()
  @Public()
  getSignInPage(@Query({ schema: linkVerificationSchema }) query: LinkVerification): string {
    return renderSignInPage(query.token);
  }
}
