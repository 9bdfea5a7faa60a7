import type {PushChannel, PushChannelHandlers} from './types';

/** Metro resolves this module to pushChannel.ios.ts or pushChannel.android.ts. */
export function openPushChannel(handlers: PushChannelHandlers): PushChannel;
