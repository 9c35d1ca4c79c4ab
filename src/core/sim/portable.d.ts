// AssemblyScript's value types, as tsc sees them. See docs/architecture.md for the portable subset.
type i32 = number;
type f32 = number;
type f64 = number;
