import { CommandSchema, type Command, type CommandInput } from '@family-safety/contract/commands';
import { createListSchema, type List } from '@family-safety/contract/primitives';
import { api } from '../../store/api';
import { mergeCommands } from './merge-commands';

export const commandsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listCommands: build.query<Command[], string>({
      query: (deviceId) => `/v1/devices/${deviceId}/commands`,
      rawResponseSchema: createListSchema(CommandSchema),
      transformResponse: ({ items }: List<Command>) => items,
      merge: mergeCommands,
      providesTags: (_commands, _error, deviceId) => [{ type: 'Commands', id: deviceId }],
    }),
    createCommand: build.mutation<Command, { deviceId: string; input: CommandInput }>({
      query: ({ deviceId, input }) => ({ method: 'POST', url: `/v1/devices/${deviceId}/commands`, body: input }),
      responseSchema: CommandSchema,
    }),
  }),
});

export const { useListCommandsQuery, useCreateCommandMutation } = commandsApi;
