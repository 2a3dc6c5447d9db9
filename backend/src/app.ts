import express, {type Express} from 'express';
import helmet from 'helmet';
import {createAccountDeletionRouter} from './account-deletion/routes';
import {createAuthentication, getProfileId} from './auth/authenticate';
import {createAuthRouter} from './auth/routes';
import type {HttpConfig} from './config';
import type {Context} from './context';
import {createCourtRouter} from './courts/routes';
import {createGroupRouter} from './groups/routes';
import {createErrorHandler} from './http/errorHandler';
import {createNotFoundError} from './http/errors';
import {createRateLimit} from './http/rateLimits';
import {createRequestLogger} from './http/requestLogger';
import {createConfirmationRouter} from './matches/confirmationRoutes';
import {createMatchRouter} from './matches/routes';
import {createNotificationRouter} from './notifications/routes';
import {createPhotoRouter} from './photos/routes';
import {createProfileRouter} from './profiles/routes';
import {createReservationRouter} from './reservations/routes';
import {createSeasonRouter} from './seasons/routes';
import {createStatisticsRouter} from './statistics/routes';

export function createApp(context: Context, config: HttpConfig): Express {
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    // A phone's HTTP cache would keep personal data after sign-out.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({limit: '100kb'}));

  app.get('/health', async (_request, response) => {
    await context.database.query('SELECT 1');
    response.json({status: 'ok'});
  });

  app.use('/auth', createRateLimit(config.AUTH_RATE_LIMIT_PER_MINUTE));
  app.use(createAuthRouter(context));

  app.use(createAuthentication(context));
  app.use(createRateLimit(config.RATE_LIMIT_PER_MINUTE, getProfileId));
  app.use(createProfileRouter(context));
  app.use(createMatchRouter(context));
  app.use(createConfirmationRouter(context));
  app.use(createNotificationRouter(context));
  app.use(createGroupRouter(context));
  app.use(createStatisticsRouter(context));
  app.use(createSeasonRouter(context));
  app.use(createCourtRouter(context));
  app.use(createReservationRouter(context));
  app.use(createPhotoRouter(context));
  app.use(createAccountDeletionRouter(context));

  app.use(request => {
    throw createNotFoundError('route', `${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
