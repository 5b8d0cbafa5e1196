import type {
  Alert,
  Command,
  CommandErrorCode,
  CommandRequest,
  HubEvent,
  HubState,
  Member,
  ReportedState,
  Snapshot,
} from '../src/api/types';
import { getCommandEffect } from './fakeCommands';
import {
  createErrorReply,
  matchRoute,
  respondWhenAvailable,
  toReply,
  type Availability,
} from './fakeHttp';
import { createServerRoutes } from './fakeServerRoutes';
import { buildHub, buildReportedState, buildUser, HUB_ID } from './fixtures';

export type RecordedRequest = {
  target: 'server' | 'hub';
  method: string;
  path: string;
  query: URLSearchParams;
  headers: Headers;
  body: ReturnType<typeof JSON.parse>;
};

/** Returns, or resolves with, a body, a `Reply`, or undefined for 204. */
export type RouteHandler = (
  request: RecordedRequest & { params: Record<string, string> },
) => unknown;

/** A scripted server and hub behind `fetch`. Tests change its fields directly. */
export class FakeBackend {
  user = buildUser();
  hubs = [buildHub()];
  state = buildReportedState();
  /** Replaces fields of the server's `/state` response only. */
  serverStateOverrides: Partial<HubState> = {};
  alerts: Alert[] = [];
  events: HubEvent[] = [];
  members: Member[] = [];
  snapshot: Snapshot | null = null;

  server: Availability = 'up';
  hub: Availability = 'up';
  hubAddress = '192.168.1.20:8470';
  /** The unsigned body with which another host responds to every request, by `host:port`. */
  otherHosts: Record<string, unknown> = {};
  /** How far the server's and the hub's clocks are ahead of the phone's. */
  clockOffsetMs = 0;

  commandOutcome: 'acked' | 'ignored' | CommandErrorCode = 'acked';
  /** Each distinct command received, on either route. */
  commands: Command[] = [];
  requests: RecordedRequest[] = [];

  private routes = Object.entries(createServerRoutes(this));

  /** Handles a server route such as `GET /hubs/:hubId/usage`, replacing any earlier handler. */
  on(pattern: string, handler: RouteHandler): void {
    this.routes.unshift([pattern, handler]);
  }

  listRequests(path: string): RecordedRequest[] {
    return this.requests.filter((request) => request.path === path);
  }

  getNow(): number {
    return Date.now() + this.clockOffsetMs;
  }

  /** Changes the reported state and raises its sequence. */
  updateState(changes: Partial<ReportedState>): void {
    const sequence = (this.state.sequence ?? 0) + 1;
    const ts = new Date(this.getNow()).toISOString();
    this.state = { ...this.state, sequence, ts, ...changes };
  }

  runCommand(request: CommandRequest): Command {
    const knownCommand = this.commands.find(({ id }) => id === request.id);
    if (knownCommand) return knownCommand;

    const outcome = this.commandOutcome;
    const command: Command = {
      args: {},
      expiresAt: '',
      ...request,
      hubId: HUB_ID,
      state: 'sent',
      errorCode: null,
      createdBy: this.user.id,
      createdAt: new Date(this.getNow()).toISOString(),
    };
    if (outcome === 'acked') {
      command.state = 'acked';
      this.updateState(getCommandEffect(this.state, request, this.getNow()));
    } else if (outcome !== 'ignored') {
      command.state = 'failed';
      command.errorCode = outcome;
    }
    this.commands.push(command);
    return command;
  }

  async fetchServer(request: Request): Promise<Response> {
    const { pathname: path, searchParams: query } = new URL(request.url);
    const text = await request.text();
    const { method, headers } = request;
    const body = text ? JSON.parse(text) : undefined;
    const recorded = {
      target: 'server' as const,
      method,
      path,
      query,
      headers,
      body,
    };
    this.requests.push(recorded);
    return respondWhenAvailable(this.server, request.signal, async () => {
      const reply = toReply(await this.handleRequest(recorded));
      return new Response(JSON.stringify(reply.body), { status: reply.status });
    });
  }

  private handleRequest(request: RecordedRequest): unknown {
    for (const [pattern, handler] of this.routes) {
      const params = matchRoute(pattern, `${request.method} ${request.path}`);
      if (params) return handler({ ...request, params });
    }
    return createErrorReply(405, 'method_not_allowed');
  }
}

export function createFakeBackend(
  fields: Partial<FakeBackend> = {},
): FakeBackend {
  return Object.assign(new FakeBackend(), fields);
}
