import FlatQueue from 'flatqueue';

/** A priority queue that removes all nodes with the lowest key at once. Its heap holds only the distinct keys. */
export class BucketQueue {
  nodeCount = 0;
  private readonly bucketsByKey = new Map<number, number[]>();
  private readonly keys = new FlatQueue<number>();

  pushNode(node: number, key: number): void {
    const bucket = this.bucketsByKey.get(key);
    if (bucket) {
      bucket.push(node);
    } else {
      this.bucketsByKey.set(key, [node]);
      this.keys.push(key, key);
    }
    this.nodeCount++;
  }

  /** Infinity when the queue is empty. */
  getMinKey(): number {
    return this.keys.peek() ?? Infinity;
  }

  /** The queue must not be empty. */
  popBucket(): number[] {
    const key = this.keys.pop()!;
    const bucket = this.bucketsByKey.get(key)!;
    this.bucketsByKey.delete(key);
    this.nodeCount -= bucket.length;
    return bucket;
  }
}
