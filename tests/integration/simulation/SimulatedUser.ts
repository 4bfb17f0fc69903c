import type { Row } from "@keepdear/api";
import type { TestDevice } from "@keepdear/dev/testing/TestDevice";
import { type Fields, REQUIRED_FIELDS } from "../../contract/support/rows";
import type { FaultyNetwork } from "./FaultyNetwork";
import type { Action, Step } from "./steps";

/** What the user meant a write to do to the partner's access. */
export type Intent = "share" | "unshare" | "edit";

const PARENTS = {
  "gift-ideas": { field: "personId", resource: "people" },
  tasks: { field: "goalId", resource: "goals" },
} as const;

export function getTitle(fields: object): string {
  return Reflect.get(fields, "title") ?? Reflect.get(fields, "name");
}

/**
 * Performs steps on one device, offering only what the screens offer. Each write gets a unique
 * title, by which the checks recognise it in requests and rows.
 */
export class SimulatedUser {
  readonly device: TestDevice;
  readonly network: FaultyNetwork;
  readonly intentByTitle = new Map<string, Intent>();
  private readonly partnerId: string;
  private clockOffsetMs = 0;

  constructor(device: TestDevice, network: FaultyNetwork, partnerId: string) {
    this.device = device;
    this.network = network;
    this.partnerId = partnerId;
  }

  async performStep(step: Step, title: string): Promise<void> {
    const { device, network } = this;
    const { clock, network: connectivity } = device.services;
    clock.setNow(new Date(Date.now() + this.clockOffsetMs));
    const handlers: Record<Action, () => unknown> = {
      create: () => this.createRow(step, title),
      edit: () => this.updateRow(step, this.pickRow(step), title, "edit", {}),
      toggleVisibility: () => this.toggleVisibility(step, title),
      toggleAssignment: () => this.toggleAssignment({ ...step, resource: "tasks" }, title),
      delete: () => this.deleteRow(step),
      sync: () => device.syncNow(),
      setNetwork: () => connectivity.setOnline(step.isOnline),
      dropRequest: () => network.faults.push("dropRequest"),
      dropResponse: () => network.faults.push("dropResponse"),
      restart: () => device.restart(),
      skewClock: () => {
        this.clockOffsetMs = step.clockOffsetMs;
      },
    };
    await handlers[step.action]();
  }

  /** Ends every fault. Reconnecting skips the remaining retry delay. */
  restoreNetwork(): void {
    this.network.faults = [];
    this.device.services.network.setOnline(false);
    this.device.services.network.setOnline(true);
  }

  private createRow(step: Step, title: string): void {
    const { resource, isShared, hasParent } = step;
    const parent = hasParent ? PARENTS[resource] : undefined;
    const parentRow = parent && this.pickRow({ ...step, resource: parent.resource });
    this.device.account.writer.createRow(resource, {
      ...REQUIRED_FIELDS[resource],
      ...this.recordWrite(step, title, isShared ? "share" : "edit"),
      ...(parentRow && { [parent.field]: parentRow.id }),
      visibility: isShared ? "shared" : "private",
    });
  }

  private toggleVisibility(step: Step, title: string): void {
    const row = this.pickRow(step, (row) => this.isOwnRow(row) && !Reflect.get(row, "goalId"));
    if (row && Reflect.get(row, "visibility") === "shared") {
      this.updateRow(step, row, title, "unshare", { visibility: "private" });
    } else {
      this.updateRow(step, row, title, "share", { visibility: "shared" });
    }
  }

  private toggleAssignment(step: Step, title: string): void {
    const task = this.pickRow(step);
    if (task && Reflect.get(task, "assigneeId")) {
      this.updateRow(step, task, title, "edit", { assigneeId: null });
    } else {
      const intent = task && this.isOwnRow(task) ? "share" : "edit";
      this.updateRow(step, task, title, intent, { assigneeId: this.partnerId });
    }
  }

  private updateRow(
    step: Step,
    row: Row | undefined,
    title: string,
    intent: Intent,
    patch: Fields,
  ): void {
    if (!row) return;
    const titleField = this.recordWrite(step, title, intent);
    this.device.account.writer.updateRow(step.resource, row.id, { ...patch, ...titleField });
  }

  private deleteRow(step: Step): void {
    const row = this.pickRow(step, (row) => this.isOwnRow(row));
    if (row) this.device.account.writer.deleteRow(step.resource, row.id);
  }

  /** Returns the field that carries `title`. */
  private recordWrite({ resource }: Step, title: string, intent: Intent): Fields {
    this.intentByTitle.set(title, intent);
    return resource === "people" ? { name: title } : { title };
  }

  /** Picks among the oldest rows, so that the devices conflict often. */
  private pickRow(step: Step, isEligible = (_row: Row) => true): Row | undefined {
    const rows = this.device.listRows(step.resource).filter(isEligible).slice(0, 3);
    return rows[step.rowIndex % rows.length];
  }

  private isOwnRow(row: Row): boolean {
    return row.ownerId === this.device.account.userId;
  }
}
