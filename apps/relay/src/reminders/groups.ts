const NONE: ReadonlySet<never> = new Set();

/** Sets by name. An empty one takes no room. */
export class Groups<Member> {
  private readonly groups = new Map<string, Set<Member>>();

  names(): string[] {
    return [...this.groups.keys()];
  }

  of(name: string): ReadonlySet<Member> {
    return this.groups.get(name) ?? NONE;
  }

  add(name: string, member: Member): void {
    this.groups.set(name, (this.groups.get(name) ?? new Set()).add(member));
  }

  delete(name: string, member: Member): void {
    const group = this.groups.get(name);
    if (group?.delete(member) && group.size === 0) this.groups.delete(name);
  }
}
