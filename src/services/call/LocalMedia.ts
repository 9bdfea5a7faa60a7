import type {PermissionsAdapter} from '../../types/adapters';
import type {CameraConstraints, Capture, CameraFacing} from '../../types/video';
import type {EndReason, LocalMediaState} from './callState';

export const CALL_PERMISSIONS = ['camera', 'microphone'] as const;

export function buildCameraConstraints(
  facingMode: CameraFacing,
): CameraConstraints {
  return {facingMode, width: 1280, height: 720, frameRate: 30};
}

/** Prompts for one permission at a time. Returns why the call is blocked, or null. */
export async function requestCallPermissions(
  permissions: PermissionsAdapter,
): Promise<EndReason | null> {
  const statuses = [];
  for (const name of CALL_PERMISSIONS) {
    statuses.push(await permissions.request(name));
  }
  if (statuses.includes('unavailable')) {
    return 'deviceUnavailable';
  }
  return statuses.includes('denied') ? 'permissionDenied' : null;
}

/** The open camera and microphone, and the user's choices for them. */
export class LocalMedia {
  private isMicrophoneOn = true;
  private isCameraRequested = true;
  private isCameraSuspended = false;
  private isFrontCamera = true;

  constructor(
    private readonly capture: Capture,
    private readonly onChange: () => void,
  ) {}

  getState(): LocalMediaState {
    return {
      stream: this.capture.stream,
      isMicrophoneOn: this.isMicrophoneOn,
      isCameraOn: this.isCameraRequested && !this.isCameraSuspended,
      isFrontCamera: this.isFrontCamera,
    };
  }

  toggleMicrophone(): void {
    this.isMicrophoneOn = !this.isMicrophoneOn;
    this.updateTracks();
  }

  toggleCamera(): void {
    this.isCameraRequested = !this.isCameraRequested;
    this.updateTracks();
  }

  /** Phones take the camera from a background app, and the peer would see a frozen frame. */
  setCameraSuspended(isSuspended: boolean): void {
    this.isCameraSuspended = isSuspended;
    this.updateTracks();
  }

  async switchCamera(): Promise<void> {
    const isFrontCamera = !this.isFrontCamera;
    const [track] = this.capture.stream.getVideoTracks();
    await track.applyConstraints(
      buildCameraConstraints(isFrontCamera ? 'user' : 'environment'),
    );
    this.isFrontCamera = isFrontCamera;
    this.onChange();
  }

  release(): void {
    this.capture.release();
  }

  private updateTracks(): void {
    const {stream, isMicrophoneOn, isCameraOn} = this.getState();
    stream.getAudioTracks().forEach(track => (track.enabled = isMicrophoneOn));
    stream.getVideoTracks().forEach(track => (track.enabled = isCameraOn));
    this.onChange();
  }
}
