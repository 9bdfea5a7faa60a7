<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Scales the 64-unit mark into the 66dp circle that every launcher mask leaves visible. -->
    <group
        android:scaleX="0.75"
        android:scaleY="0.75"
        android:translateX="30"
        android:translateY="30.5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M32 3C15.4 3 2 15 2 30c0 8.3 4.1 15.7 10.6 20.6L10 62l13.5-6.1c2.7 0.7 5.5 1.1 8.5 1.1c16.6 0 30-12 30-27S48.6 3 32 3Z M28 18a4 4 0 0 1 8 0v8h8a4 4 0 0 1 0 8h-8v8a4 4 0 0 1 -8 0v-8h-8a4 4 0 0 1 0 -8h8Z" />
    </group>
</vector>
