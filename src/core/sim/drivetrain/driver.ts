import { ClutchMode, Control, DriveMode } from '../blocks/controls';
import { Controls } from '../controls';

export const NO_REQUEST: i32 = -1;
const HIGHEST_SLOT: i32 = 8;

/** What the driver's hands and feet are doing in this tick. */
export class Driver {
  throttle: f64 = 0.0;
  brake: f64 = 0.0;
  clutch: f64 = 0.0;
  /** The slot that the lever has just been moved to. */
  slot: i32 = NO_REQUEST;
  /** Pulls of the up paddle, less those of the down paddle. */
  paddles: i32 = 0;
  launchHeld: boolean = false;
  clutchMode: i32 = ClutchMode.Guard;
  driveMode: i32 = DriveMode.Comfort;

  read(controls: Controls): void {
    this.throttle = controls.travel(Control.Throttle);
    this.brake = controls.travel(Control.Brake);
    this.clutch = controls.travel(Control.Clutch);
    this.slot =
      controls.presses(Control.GearPresses) > 0 ? controls.choice(Control.Gear, HIGHEST_SLOT) : NO_REQUEST;
    this.paddles = controls.presses(Control.ShiftUpPresses) - controls.presses(Control.ShiftDownPresses);
    this.launchHeld = controls.isOn(Control.LaunchHeld);
    this.clutchMode = controls.choice(Control.ClutchMode, ClutchMode.Guard);
    this.driveMode = controls.choice(Control.DriveMode, DriveMode.Sport);
  }

  /** The drive mode's pedal curve: its own slope at small travel, and full throttle at full travel. */
  plate(): f64 {
    const slope: f64 =
      this.driveMode === DriveMode.Sport ? 1.2 : this.driveMode === DriveMode.Eco ? 0.65 : 0.8;
    const pedal: f64 = this.throttle;
    return pedal * (slope + (1.0 - slope) * pedal * pedal);
  }
}
