<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path
            android:pathData="M24,13L15,51M43,13L34,51M20.7,27h19M17.6,40h19"
            android:strokeColor="#11160A"
            android:strokeLineCap="round"
            android:strokeWidth="4.5" />
        <path
            android:fillColor="#11160A"
            android:pathData="M41.5,46.5a6,6 0,1 0,12 0a6,6 0,1 0,-12 0z" />
    </group>
</vector>
